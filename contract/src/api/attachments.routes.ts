import { attachmentLabelSchema, attachmentSchema } from '../model/attachment';
import { ageSchema, referenceSchema } from '../model/primitives';
import * as z from '../zod';
import { defineRoutes, idParams } from './route';

const attachmentParams = idParams.extend({ attachmentId: referenceSchema });

export const attachmentRoutes = defineRoutes({
  uploadAttachment: {
    method: 'POST',
    path: '/items/:id/attachments',
    summary: 'Uploads the multipart `file` as an attachment. The parts may come in any order',
    access: 'member',
    params: idParams,
    multipart: attachmentLabelSchema.extend({
      ageMs: z.coerce.number<number | string>().pipe(ageSchema).optional(),
    }),
    response: attachmentSchema,
  },
  getAttachmentFile: {
    method: 'GET',
    path: '/items/:id/attachments/:attachmentId/file',
    summary: "An attachment's bytes as they were uploaded, whole or by `Range`",
    access: 'member',
    params: attachmentParams,
  },
  getAttachmentThumbnail: {
    method: 'GET',
    path: '/items/:id/attachments/:attachmentId/thumbnail',
    summary: "A picture's upright thumbnail",
    access: 'member',
    params: attachmentParams,
  },
});
