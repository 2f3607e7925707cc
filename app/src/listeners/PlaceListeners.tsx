import { HeldPlansListener } from './HeldPlansListener';
import { TrackingListener } from './TrackingListener';

export function PlaceListeners() {
  return (
    <>
      <HeldPlansListener />
      <TrackingListener />
    </>
  );
}
