import { LIVE } from '@pindocket/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Server } from 'socket.io';

/** Resolves once the adapter listens. Closed any sooner, it would never give its connection back. */
export function shareSockets(sockets: Server, pool: pg.Pool): Promise<void> {
  return new Promise((resolve) => {
    async function connect() {
      const listener = await pool.connect();
      // The adapter replaces a cut connection without freeing its place in the pool.
      listener.once('end', () => listener.release(true));
      return listener.once('drain', () => {
        resolve();
        // Whatever other servers said while this one was cut off from the database is gone.
        sockets.local.emit(LIVE.inboxChanged);
      });
    }
    sockets.adapter(createAdapter({ connect, query: pool.query.bind(pool) } as pg.Pool));
  });
}
