import { z } from 'zod';

export const outboxOpSchema = z.object({
  id: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  attempts: z.int(),
  state: z.enum(['pending', 'sending', 'failed']),
});
