import { readdirSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { routes } from '@pindocket/contract';
import pg from 'pg';
import { expect, test } from 'vitest';
import { apiClient } from '../support/apiClient';
import { readPixels } from '../support/mediaFixtures';
import { startRestoredServer } from '../trust/restoredServer';

const INSTALLATIONS = join(import.meta.dirname, 'installations');

test.each(readdirSync(INSTALLATIONS))(
  'what version %s stored opens whole, and takes new work',
  async (version) => {
    const read = (name) => readFile(join(INSTALLATIONS, version, name), 'utf8');
    const origin = await startRestoredServer(async ({ DATABASE_URL, MEDIA_DIR }) => {
      const database = new pg.Pool({ connectionString: DATABASE_URL });
      await database.query(await read('database.sql')).finally(() => database.end());
      await cp(join(INSTALLATIONS, version, 'media'), MEDIA_DIR, { recursive: true });
    });
    const { headers, answers, files } = JSON.parse(await read('answers.json'));
    const phone = apiClient(origin, headers);

    for (const { route, input, answer } of answers)
      expect(await phone.ok(routes[route], input)).toMatchObject(answer);
    for (const path of files) {
      const picture = await fetch(origin + path, { headers });
      expect(await readPixels(await picture.arrayBuffer())).toMatchObject({
        width: 64,
        height: 48,
      });
    }
    const [newest] = await phone.list('jobs');
    expect((await phone.save(newest, { priority: 2 })).status).toBe(200);
    expect((await phone.create('jobs', { summary: 'After the upgrade' })).sequence).toBeGreaterThan(
      newest.sequence,
    );
  },
);
