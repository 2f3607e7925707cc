import { ConnectionListener } from './ConnectionListener';
import { HeldItemsListener } from './HeldItemsListener';

export function OfflineListeners() {
  return (
    <>
      <ConnectionListener />
      <HeldItemsListener />
    </>
  );
}
