import type { MediaAdapters } from './media.adapters';
import type { OfflineAdapters } from './offline.adapters';
import type { PlaceAdapters } from './place.adapters';
import type { SessionAdapters } from './session.adapters';
import type { TalkAdapters } from './talk.adapters';

/** All that differs between a phone and any other place where the app runs. */
export type Adapters = SessionAdapters &
  OfflineAdapters &
  MediaAdapters &
  PlaceAdapters &
  TalkAdapters;

let provided: Adapters | undefined;

export function provideAdapters(adapters: Adapters): void {
  provided = adapters;
}

/** Call it at the moment of use: while modules load, the entry point has not run yet. */
export function getAdapters(): Adapters {
  if (!provided) throw new Error('The entry point has not provided the adapters');
  return provided;
}
