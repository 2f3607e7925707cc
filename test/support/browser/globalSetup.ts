import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportPreview, servePreview } from '@pindocket/dev/browser/preview';
import { scratchDatabase } from '@pindocket/dev/database/databases';
import { seedDemo } from '@pindocket/dev/demo/seedDemo';
import { PROJECT_ROOT } from '@pindocket/dev/tools';
import { openBackend } from '@pindocket/server/openBackend';
import { parseSettings } from '@pindocket/server/settings';
import { execa } from 'execa';

async function seedTemplate(DATABASE_URL: string, MEDIA_DIR: string) {
  const backend = await openBackend(parseSettings({ DATABASE_URL, MEDIA_DIR }));
  await seedDemo(backend).finally(() => backend.close());
}

/** Makes the preview and the production build once, and seeds the demo that each test copies. */
export default async function globalSetup() {
  const runningPreview = process.env.PREVIEW_URL;
  const template = await scratchDatabase();
  const scratch = await mkdtemp(join(tmpdir(), 'pindocket-journeys-'));
  const media = join(scratch, 'media');
  const cleanUp = async () => {
    await template.drop();
    await rm(scratch, { recursive: true, force: true });
  };

  const [preview] = await Promise.all([
    runningPreview ? undefined : exportPreview(join(scratch, 'preview')).then(servePreview),
    execa('npm', ['run', 'build'], { cwd: PROJECT_ROOT }),
    seedTemplate(template.url, media),
  ]).catch(async (error: unknown) => {
    await cleanUp();
    throw error;
  });
  Object.assign(process.env, {
    PREVIEW_URL: preview?.url ?? runningPreview,
    DEMO_DATABASE: template.name,
    DEMO_MEDIA: media,
  });

  return async () => {
    await preview?.stop();
    await cleanUp();
  };
}
