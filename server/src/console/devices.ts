import { type Device, Problem } from '@pindocket/contract';
import type { Work } from '../rights/actor';
import { revokeSessions } from '../sessions/sessions';

export async function listDevices({ stores, actor }: Work): Promise<Device[]> {
  const positions = new Map(
    (await stores.positions.list()).map(({ sessionId, lat, lng, accuracy, at }) => [
      sessionId,
      { lat, lng, accuracy, at: at.toISOString() },
    ]),
  );
  return (await stores.sessions.list('phone')).map((session) => ({
    id: session.id,
    userId: session.userId,
    userName: actor.installation.nameOf(session.userId),
    name: session.deviceName ?? undefined,
    registeredAt: session.createdAt.toISOString(),
    seenAt: session.seenAt.toISOString(),
    position: positions.get(session.id),
  }));
}

export async function revokeDevice({ stores }: Work, id: string): Promise<void> {
  const sessions = await stores.sessions.list('phone');
  if (!sessions.some((session) => session.id === id)) {
    throw new Problem('not_found', { message: 'This device is no longer registered' });
  }
  await revokeSessions(stores, { id });
}
