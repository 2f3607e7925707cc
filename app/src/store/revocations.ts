import { Problem, z } from '@pindocket/contract';
import { revokeSession } from '@/api/session.api';
import { getAdapters } from '@/device/adapters';
import { createTurns } from '@/offline/storage/inTurn';
import { parseStored } from '@/offline/storage/storedJson';

const owedSchema = z.array(z.object({ origin: z.string(), token: z.string() }));
type Owed = z.infer<typeof owedSchema>;

const inTurn = createTurns();

const readOwed = async (): Promise<Owed> =>
  parseStored(owedSchema, (await getAdapters().revocations.read()) ?? '') ?? [];

const changeOwed = (change: (owed: Owed) => Owed) =>
  inTurn(async () => {
    const { revocations } = getAdapters();
    const owed = change(await readOwed());
    await (owed.length > 0 ? revocations.write(JSON.stringify(owed)) : revocations.remove());
  });

/** Notes a session that the server must end, and with it erase the user's last position. */
export const oweRevocation = (session: Owed[number]): Promise<void> =>
  changeOwed((owed) => [...owed, session]);

const hadEnded = (error: unknown) => error instanceof Problem && error.status === 401;

/** Never rejects: what the server has not confirmed stays owed until the next call. */
export async function settleRevocations(): Promise<void> {
  const owed = await inTurn(readOwed).catch(() => []);
  await Promise.allSettled(
    owed.map(async (session) => {
      if (await revokeSession(session).then(() => true, hadEnded)) {
        await changeOwed((all) => all.filter(({ token }) => token !== session.token));
      }
    }),
  );
}
