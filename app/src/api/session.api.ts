import { type RouteInput, routes } from '@pindocket/contract';
import { type Connection, request } from './client';

export const fetchInstallation = (origin: string) =>
  request(routes.getInstallation, { via: { origin } });

export const redeemCode = (origin: string, body: RouteInput<typeof routes.register>['body']) =>
  request(routes.register, { via: { origin }, body });

export const fetchConfig = () => request(routes.getConfig, {});

export const revokeSession = (via: Connection) => request(routes.endSession, { via });
