import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { scratchDatabase } from '@pindocket/dev/database/databases';
import { FLOORS } from '@pindocket/dev/demo/campus';
import { drawPlan } from '@pindocket/dev/demo/drawPlan';
import { startMailbox } from '@pindocket/dev/standIns/mailbox';
import { PROJECT_ROOT } from '@pindocket/dev/tools';
import { apply } from '@pindocket/server/cli/apply';
import { importRows } from '@pindocket/server/cli/importRows';
import { addAdministrator, invite } from '@pindocket/server/cli/people';
import { loadInstallation } from '@pindocket/server/configuration/installation';
import { starter } from '@pindocket/server/configuration/starter';
import { openBackend } from '@pindocket/server/openBackend';
import { parseSettings } from '@pindocket/server/settings';
import { execa } from 'execa';
import { expect, it, onTestFinished, vi } from 'vitest';
import { plainPng } from '../support/mediaFixtures';

it('takes an empty database to a working installation from the command line', async () => {
  const [database, mailbox, folder] = await Promise.all([
    scratchDatabase(),
    startMailbox(),
    mkdtemp(join(tmpdir(), 'pindocket-admin-')),
  ]);
  onTestFinished(
    async () =>
      void (await Promise.all([database.drop(), mailbox.stop(), rm(folder, { recursive: true })])),
  );
  const env = { ...mailbox.environment, DATABASE_URL: database.url, MEDIA_DIR: folder };
  async function admin(line: string) {
    const words = ['--prefix', PROJECT_ROOT, 'run', '-s', 'admin', '--', ...line.split(' ')];
    const { exitCode, all } = await execa('npm', words, {
      env,
      cwd: folder,
      all: true,
      reject: false,
    });
    return `exit ${exitCode}\n${all}`;
  }
  const files = {
    'ground.png': await drawPlan(FLOORS[0]),
    'site.json': JSON.stringify({
      ...starter,
      users: [{ id: 'tess', name: 'Tess', email: 'tess@site.example', roles: ['technician'] }],
      plans: [
        { id: 'ground', name: 'Ground floor', file: 'ground.png' },
        { id: 'roof', name: 'Roof', picture: (await plainPng()).toString('base64') },
      ],
    }),
    'wrong.json': JSON.stringify({ timeZone: 'Mars' }),
    'plant.csv': 'Unit,Tag,Installation date,Colour\nPump,P1,03/04/2026,red\nFan,,,blue',
  };
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);

  expect(await admin('apply wrong.json')).toMatch(/^exit 1\n.*\n {2}timeZone: Use a time zone/);

  // A process takes seconds to start, so the other commands run in this one.
  const backend = await openBackend(parseSettings(env));
  onTestFinished(() => backend.close());
  const log = vi.spyOn(console, 'log').mockReturnValue();
  await addAdministrator(backend, 'Ada', { email: 'ada@site.example' });
  await apply(backend, join(folder, 'site.json'));
  expect(log.mock.lastCall[0]).toMatch('Services: 6, roles: 6, users: 2, plans: 2');
  expect((await loadInstallation(backend.stores)).activeUser('ada')).toMatchObject({ admin: true });

  const doubtful = importRows(backend, 'assets', join(folder, 'plant.csv'), {
    map: { Unit: 'name' },
  });
  await expect(doubtful).rejects.toThrow('--dates dmy (Day first: 2026-04-03)');
  expect(await admin('import assets plant.csv --map Unit=name --key tag --dates dmy')).toMatch(
    /^exit 2\n.*Skipped: Colour.*Line 3 refused.*1 created/s,
  );

  await invite(backend, 'tess', {});
  expect(mailbox.messages).toMatchObject([
    { to: 'tess@site.example', text: expect.stringContaining('Registration code') },
  ]);
}, 120_000);
