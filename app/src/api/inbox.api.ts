import { type RouteInput, routes } from '@pindocket/contract';
import { request } from './client';

export const fetchInbox = (
  query: RouteInput<typeof routes.listInbox>['query'],
  signal: AbortSignal,
) => request(routes.listInbox, { query, signal });

export const sendReadMarks = (
  body: RouteInput<typeof routes.markRead>['body'],
  signal: AbortSignal,
) => request(routes.markRead, { body, signal });
