import { LIVE } from '@pindocket/contract';
import { io } from 'socket.io-client';
import { fetchInbox } from '@/api/inbox.api';
import { isOnline, useConnectionStore } from '@/store/connection.store';
import { useSessionStore } from '@/store/session.store';
import type { PushChannel, PushHandler } from './pushChannel';

const LONGEST_REDIAL_MS = 30_000;

const handlers = new Set<PushHandler>();
let hangUp: (() => void) | undefined;

function dial(origin: string, token: string): () => void {
  const line = new AbortController();
  const socket = io(origin, {
    path: LIVE.path,
    transports: ['websocket'],
    auth: { token },
    autoConnect: isOnline(),
    forceNew: true,
    reconnectionDelayMax: LONGEST_REDIAL_MS,
  });

  // A read that fails puts the phone offline, and coming back online reads again.
  const readInbox = () =>
    void fetchInbox({}, line.signal).then(
      ({ messages }) => handlers.forEach((handler) => messages.forEach((one) => handler(one))),
      () => undefined,
    );
  // Only the API's own 401 ends a session, so a socket that was turned away asks the API.
  const askIfTurnedAway = () => {
    if (!socket.active && isOnline()) readInbox();
  };
  socket.on('connect', readInbox).on(LIVE.inboxChanged, readInbox);
  socket.on('connect_error', askIfTurnedAway).on('disconnect', askIfTurnedAway);

  const stopFollowing = useConnectionStore.subscribe((now, before) => {
    if (isOnline(now) === isOnline(before)) return;
    if (isOnline(now)) socket.connect();
    else socket.disconnect();
  });
  return () => {
    stopFollowing();
    line.abort();
    socket.off().disconnect();
  };
}

/** A socket to the installation's own server, which says when there is something to read. */
export const socketChannel: PushChannel = {
  subscribe(handler) {
    handlers.add(handler);
    return () => {
      handlers.delete(handler);
      if (handlers.size === 0) hangUp?.();
    };
  },

  async registerDevice() {
    hangUp?.();
    const { registration } = useSessionStore.getState();
    hangUp = registration ? dial(registration.origin, registration.sessionToken) : undefined;
  },
};
