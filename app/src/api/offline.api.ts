import { type RouteInput, routes } from '@pindocket/contract';
import { request } from './client';

export const fetchTime = (signal?: AbortSignal) => request(routes.getTime, { signal });

export const fetchManifest = (
  body: RouteInput<typeof routes.getManifest>['body'],
  signal: AbortSignal,
) => request(routes.getManifest, { body, signal });

export const fetchHeldItems = async (id: string, sequences: number[], signal: AbortSignal) =>
  (await request(routes.getHeldItems, { params: { id }, body: { sequences }, signal })).items;

export const fetchHeldWork = async (id: string, sequences: number[], signal: AbortSignal) =>
  (await request(routes.getHeldWork, { params: { id }, body: { sequences }, signal })).details;
