import { z } from 'zod';
import { ATTACHMENT_TYPES, attachmentSchema } from '../model/attachment';
import { clientIdSchema } from '../model/primitives';
import { defineRoutes, idParams } from './route';

export const attachmentRoutes = defineRoutes({
  uploadAttachment: {
    method: 'POST',
    path: '/items/:id/attachments',
    summary: 'Uploads the multipart `file` as an attachment',
    access: 'member',
    params: idParams,
    multipart: z.object({ id: clientIdSchema, type: z.enum(ATTACHMENT_TYPES) }),
    response: attachmentSchema,
  },
});
