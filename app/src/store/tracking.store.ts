import { z } from '@pindocket/contract';
import { create } from 'zustand';
import { getAdapters } from '@/device/adapters';
import type { LocationAccess } from '@/device/place.adapters';
import { parseStored } from '@/offline/storage/storedJson';
import { onUnregister, useSessionStore } from './session.store';

const KEY = 'tracking/v1';

const storedSchema = z.object({
  /** `erasing` is off, while the server still holds the last position. */
  choice: z.enum(['off', 'on', 'erasing']),
  /** Consent is given for one registration, and the next starts with tracking off. */
  registeredAt: z.string(),
});
type Choice = z.infer<typeof storedSchema>['choice'];

interface TrackingState {
  /** Undefined until storage has been read. */
  choice?: Choice;
  /** What the system allowed when tracking last started. */
  access?: LocationAccess;
}

export const useTrackingStore = create<TrackingState>(() => ({}));

const registeredAt = () => useSessionStore.getState().registration?.registeredAt;

export async function loadChoice(): Promise<Choice> {
  const stored = parseStored(storedSchema, (await getAdapters().storage.getItem(KEY)) ?? '');
  const own = stored && stored.registeredAt === registeredAt() ? stored.choice : 'off';
  const { choice = own } = useTrackingStore.getState();
  useTrackingStore.setState({ choice });
  return choice;
}

export async function saveChoice(choice: Choice): Promise<void> {
  useTrackingStore.setState({ choice });
  await getAdapters().storage.setItem(
    KEY,
    JSON.stringify({ choice, registeredAt: registeredAt() }),
  );
}

onUnregister(() => getAdapters().storage.removeItem(KEY));
