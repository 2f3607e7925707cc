import { LIMITS } from '../limits';
import { forwardSchema, inboxMessageSchema } from '../model/inbox';
import { clientIdSchema, nameSchema, referenceSchema, textSchema } from '../model/primitives';
import * as z from '../zod';
import { pageQuery } from './items.routes';
import { API_PREFIX, defineRoutes, idParams } from './route';

/**
 * A socket.io connection over WebSocket, opened with `auth: {token}`. Its one event carries nothing
 * and means "read the inbox again", so rights are applied in one place and nothing is missed.
 */
export const LIVE = { path: `${API_PREFIX}/live`, inboxChanged: 'inbox' } as const;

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
      unread: z.int(),
    }),
  },
  markRead: {
    method: 'POST',
    path: '/inbox/read',
    summary: 'Marks messages read: those in `ids`, and `throughId` with all before it',
    access: 'phone',
    body: z.object({
      ids: z.array(referenceSchema).max(LIMITS.pageSize).default([]),
      throughId: referenceSchema.optional(),
    }),
    response: z.object({ unread: z.int() }),
  },
  sendAnnouncement: {
    method: 'POST',
    path: '/console/messages',
    summary: 'Sends a message to a user, or to everyone in a role',
    access: 'admin',
    body: z.object({
      to: z.union([
        z.strictObject({ userId: referenceSchema }),
        z.strictObject({ roleId: referenceSchema }),
      ]),
      title: nameSchema,
      body: textSchema(LIMITS.commentLength).default(''),
      itemId: referenceSchema.optional(),
    }),
    response: z.object({ recipients: z.int() }),
  },
});
