import { LIVE, Problem } from '@pindocket/contract';
import { Server, type Socket } from 'socket.io';
import type { Api } from '../http/api';
import { findCaller } from '../sessions/authenticate';

// A phone sends nothing but its token.
const LARGEST_PACKET_BYTES = 4096;
const RECHECK_MS = 60_000;

const userRoom = (userId: string) => `user:${userId}`;
const sessionRoom = (sessionId: string) => `session:${sessionId}`;

export function serveLive({ app, backend, installations }: Api): void {
  const { stores } = backend;
  // WebSocket alone needs no sticky sessions at the load balancer.
  const sockets = new Server(app.server, {
    path: LIVE.path,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LARGEST_PACKET_BYTES,
  });

  async function admit(socket: Socket): Promise<boolean> {
    const token: unknown = socket.handshake.auth.token;
    if (typeof token !== 'string') return false;
    const caller = await findCaller(stores, installations, { kind: 'phone', token });
    if (caller) socket.data = [userRoom(caller.session.userId), sessionRoom(caller.session.id)];
    return !!caller;
  }

  sockets.use((socket, next) => {
    admit(socket).then(
      (isAdmitted) => next(isAdmitted ? undefined : new Problem('session_ended')),
      // A refusal is final, while a phone whose line drops calls again.
      () => socket.conn.close(),
    );
  });

  sockets.on('connection', (socket) => {
    void socket.join(socket.data as string[]);
    // The command line revokes sessions too, and no server hears of that.
    const recheck = setInterval(() => {
      admit(socket).then(
        (isAdmitted) => isAdmitted || socket.disconnect(true),
        () => undefined,
      );
    }, RECHECK_MS);
    socket.on('disconnect', () => clearInterval(recheck));
  });

  // Addressed to no room, either would reach every socket.
  const onDelivered = (userIds: string[]) => {
    if (userIds.length > 0) sockets.to(userIds.map(userRoom)).emit(LIVE.inboxChanged);
  };
  const onRevoked = (sessionIds: string[]) => {
    if (sessionIds.length > 0) sockets.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
  };
  stores.signals.on('delivered', onDelivered).on('revoked', onRevoked);

  app.addHook('onReady', () => backend.shareSockets(sockets));
  app.addHook('preClose', async () => void sockets.engine.close());
  app.addHook('onClose', async () => {
    stores.signals.off('delivered', onDelivered).off('revoked', onRevoked);
    await sockets.close();
  });
}
