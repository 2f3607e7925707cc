import { startPreviewServer } from '@pindocket/dev/previewServer';
import { openBackend } from '@pindocket/server/openBackend';
import { parseSettings } from '@pindocket/server/settings';

const { origin } = await startPreviewServer(await openBackend(parseSettings(process.env)));
process.send?.(origin);
process.on('disconnect', () => process.exit());
