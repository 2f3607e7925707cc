import { ConnectionListener } from './ConnectionListener';
import { HeldItemsListener } from './HeldItemsListener';
import { InterruptedNotesListener } from './InterruptedNotesListener';

export function OfflineListeners() {
  return (
    <>
      <ConnectionListener />
      <HeldItemsListener />
      <InterruptedNotesListener />
    </>
  );
}
