import { z } from 'zod';
import { LIMITS } from '../limits';
import { forwardSchema, inboxMessageSchema } from '../model/inbox';
import { clientIdSchema, referenceSchema, textSchema } from '../model/primitives';
import { pageQuery } from './items.routes';
import { defineRoutes, idParams } from './route';

export const inboxRoutes = defineRoutes({
  forwardItem: {
    method: 'POST',
    path: '/items/:id/forwards',
    summary: 'Sends another user a reference to the item, with a message',
    access: 'member',
    params: idParams,
    body: z.object({
      id: clientIdSchema,
      toUserId: referenceSchema,
      message: textSchema(LIMITS.forwardLength).default(''),
    }),
    response: forwardSchema,
  },
  listInbox: {
    method: 'GET',
    path: '/inbox',
    summary: "The user's messages, newest first",
    access: 'phone',
    query: pageQuery,
    response: z.object({
      messages: z.array(inboxMessageSchema),
      nextCursor: z.string().nullable(),
    }),
  },
});
