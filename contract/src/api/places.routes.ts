import { z } from 'zod';
import { dataItemSchema, layoutPinSchema } from '../model/item';
import { defineRoutes, idParams } from './route';

export const placeRoutes = defineRoutes({
  setPin: {
    method: 'PUT',
    path: '/items/:id/pin',
    summary: 'Pins the item on a plan',
    access: 'member',
    params: idParams,
    body: layoutPinSchema,
    response: z.object({ item: dataItemSchema }),
  },
});
