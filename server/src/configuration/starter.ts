import { configurationChangeSchema } from '@pindocket/contract';
import file from '../../starter.json' with { type: 'json' };

/** Services, roles, QR routes and a schedule for a facilities team. It holds no users. */
export const starter = configurationChangeSchema.parse(file);
