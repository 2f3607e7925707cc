import { create } from 'zustand';
import { connectClient } from '@/api/client';
import { forgetConfig, restoreConfig } from './config.store';
import { oweRevocation, settleRevocations } from './revocations';
import {
  type Session,
  type SessionOwner,
  markSessionEnded,
  readSession,
  removeSession,
  writeSession,
} from './storedSession';

interface SessionState {
  /** False until storage has said whether there is a session. */
  isRestored: boolean;
  registration: Session | null;
  /**
   * Whose session the server ended, so that Register can say so and fill in their IDs. The
   * registration stays beside it for as long as unsaved work holds the session.
   */
  ended?: SessionOwner;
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

const holds = new Set<symbol>();

function enter(registration: Session | null, ended?: SessionOwner): void {
  holds.clear();
  connectClient(
    registration && {
      origin: registration.origin,
      token: registration.sessionToken,
      onSessionEnded: () => end(registration),
    },
  );
  useSessionStore.setState({ isRestored: true, registration, ended });
}

async function leave(): Promise<void> {
  enter(null);
  await Promise.allSettled([removeSession(), forgetConfig()]);
}

/** Unsent work stays in storage, for when the same user registers again. */
function end({ domainId, userId }: Session): void {
  if (useSessionStore.getState().ended) return;
  void markSessionEnded();
  useSessionStore.setState({ ended: { domainId, userId } });
  finishEnding();
}

function finishEnding(): void {
  const { registration, ended } = useSessionStore.getState();
  if (!registration || !ended || holds.size > 0) return;
  enter(null, ended);
  forgetConfig().catch(() => undefined);
}

/**
 * Keeps the user's screens and storage open past a 401, until the function that it gives is called.
 * It is for work that exists nowhere else yet. The token is removed at once all the same.
 */
export function holdSession(): () => void {
  const hold = Symbol();
  holds.add(hold);
  return () => {
    if (holds.delete(hold)) finishEnding();
  };
}

export async function holdingSession<Result>(work: () => Promise<Result>): Promise<Result> {
  const release = holdSession();
  try {
    return await work();
  } finally {
    release();
  }
}

/**
 * Brings back the stored session and configuration without touching the network. It rejects, and
 * changes nothing, while the keychain is locked. A background task awaits it before any request.
 */
export async function restoreSession(): Promise<void> {
  if (useSessionStore.getState().isRestored) return;
  const { session = null, ended } = await readSession();
  if (session) await restoreConfig();
  if (!useSessionStore.getState().isRestored) enter(session, ended);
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
