import { itemDetailsSchema } from '../model/details';
import { referenceSchema } from '../model/primitives';
import { MAX_SCAN_LENGTH, scanTargetSchema } from '../model/qrRoute';
import * as z from '../zod';
import { defineRoutes } from './route';

export const scanRoutes = defineRoutes({
  // A POST, though it writes nothing: a label may hold anything, and addresses end up in logs.
  resolveScan: {
    method: 'POST',
    path: '/scan',
    summary: 'Finds where scanned text leads, or with `serviceId` the item that it names there',
    access: 'member',
    body: z.object({
      text: z.string().max(MAX_SCAN_LENGTH, `At most ${MAX_SCAN_LENGTH} characters`),
      serviceId: referenceSchema.optional(),
    }),
    response: z.object({
      target: scanTargetSchema.nullable(),
      /** Of the item that a global scan opens, which saves a second round trip. */
      details: itemDetailsSchema.optional(),
    }),
  },
});
