import { create } from 'zustand';
import { connectClient } from '@/api/client';
import { forgetConfig, restoreConfig } from './config.store';
import { oweRevocation, settleRevocations } from './revocations';
import { type Session, readSession, removeSession, writeSession } from './storedSession';

interface SessionState {
  /** False until storage has said whether there is a session. */
  isRestored: boolean;
  registration: Session | null;
  /** Whose session the server ended, so that Register can say so and fill in their IDs. */
  ended?: Pick<Session, 'domainId' | 'userId'>;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  registration: null,
}));

type Cleanup = () => unknown;

const unregisterCleanups = new Set<Cleanup>();
const cacheCleanups = new Set<Cleanup>();

const adderTo = (cleanups: Set<Cleanup>) => (cleanup: Cleanup) => {
  cleanups.add(cleanup);
  return () => void cleanups.delete(cleanup);
};
const start = (cleanups: Set<Cleanup>) => [...cleanups].map(async (cleanup) => cleanup());

/** Adds something to wipe or stop on Unregister. It runs while the session still stands. */
export const onUnregister = adderTo(unregisterCleanups);
export const onClearCache = adderTo(cacheCleanups);

function enter(registration: Session | null, ended?: SessionState['ended']): void {
  connectClient(
    registration && {
      origin: registration.origin,
      token: registration.sessionToken,
      // Unsent work stays in storage, for when the same user registers again.
      onSessionEnded: () =>
        void leave({ domainId: registration.domainId, userId: registration.userId }),
    },
  );
  useSessionStore.setState({ isRestored: true, registration, ended });
}

async function leave(ended?: SessionState['ended']): Promise<void> {
  enter(null, ended);
  await Promise.allSettled([removeSession(), forgetConfig()]);
}

/**
 * Brings back the stored session and configuration without touching the network. It rejects, and
 * changes nothing, while the keychain is locked. A background task awaits it before any request.
 */
export async function restoreSession(): Promise<void> {
  if (useSessionStore.getState().isRestored) return;
  const registration = await readSession();
  if (registration) await restoreConfig();
  if (!useSessionStore.getState().isRestored) enter(registration);
}

export async function beginSession(registration: Session): Promise<void> {
  await forgetConfig();
  await writeSession(registration);
  enter(registration);
}

/** Goes back to Register and leaves unsent work where it is. */
export const abandonSession = (): Promise<void> => leave();

export async function unregister(): Promise<void> {
  const { registration } = useSessionStore.getState();
  if (!registration) return;
  const owing = oweRevocation({ origin: registration.origin, token: registration.sessionToken });
  await Promise.allSettled([owing, ...start(unregisterCleanups)]);
  await leave();
  void settleRevocations();
}

export async function clearCache(): Promise<void> {
  await Promise.all(start(cacheCleanups));
}
