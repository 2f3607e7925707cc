import { EventEmitter } from 'node:events';

/** How committed work in this process reaches the sockets. */
export type Signals = EventEmitter<{
  delivered: [userIds: string[]];
  revoked: [sessionIds: string[]];
}>;

export const newSignals = (): Signals => new EventEmitter();
