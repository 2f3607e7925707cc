import { importOptionsSchema, importReportSchema } from '../model/transfer';
import * as z from '../zod';
import { selectionQuery } from './items.routes';
import { defineRoutes, idParams, jsonParam } from './route';

const importParts = z.object({ options: jsonParam(importOptionsSchema).optional() });

export const transferRoutes = defineRoutes({
  previewImport: {
    method: 'POST',
    path: '/console/services/:id/import/preview',
    summary: 'Tells what importing the multipart `file` with `options` (JSON) would do',
    access: 'admin',
    params: idParams,
    multipart: importParts,
    response: importReportSchema,
  },
  importItems: {
    method: 'POST',
    path: '/console/services/:id/import',
    summary:
      'Imports in one transaction. Answers in JSON lines: progress, then a report or a problem',
    access: 'admin',
    params: idParams,
    multipart: importParts,
  },
  exportItems: {
    method: 'GET',
    path: '/console/services/:id/export',
    summary: 'The items that match, as CSV',
    access: 'dispatch',
    params: idParams,
    query: selectionQuery,
  },
});
