import { registrationSchema, z } from '@pindocket/contract';
import { getAdapters } from '@/device/adapters';
import { parseStored } from '@/offline/storage/storedJson';

const KEY = 'session/v1';

const sessionSchema = registrationSchema.extend({ origin: z.string() });
const withoutToken = sessionSchema.omit({ sessionToken: true });

/** A registration, with the address at which it was made. */
export type Session = z.infer<typeof sessionSchema>;

export type SessionOwner = Pick<Session, 'domainId' | 'userId'>;

/**
 * Gives the session, or else whose session has ended, if anyone's has. Rejects while the system
 * refuses a read, which is not the same as finding no session.
 */
export async function readSession(): Promise<{ session?: Session; ended?: SessionOwner }> {
  const { storage, token } = getAdapters();
  const record = parseStored(withoutToken, (await storage.getItem(KEY)) ?? '');
  if (!record) {
    // The iOS keychain outlives the app, so a token may be left from before a reinstall.
    await token.remove();
    return {};
  }
  const sessionToken = await token.read();
  if (sessionToken) return { session: { ...record, sessionToken } };
  return { ended: { domainId: record.domainId, userId: record.userId } };
}

/** The record goes first and comes back last, so it is never found beside another user's token. */
export async function writeSession({ sessionToken, ...record }: Session): Promise<void> {
  const { storage, token } = getAdapters();
  await storage.removeItem(KEY);
  await token.write(sessionToken);
  await storage.setItem(KEY, JSON.stringify(record));
}

/** Either half alone is no session, so one of the two may fail. */
export async function removeSession(): Promise<void> {
  const { storage, token } = getAdapters();
  await Promise.allSettled([storage.removeItem(KEY), token.remove()]);
}

/** A record without its token tells the next start whose session ended, and takes no new room. */
export const markSessionEnded = (): Promise<void> =>
  getAdapters().token.remove().catch(removeSession);
