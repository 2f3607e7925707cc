import type { Adapters } from './adapters';
import { mediaAdapters } from './media.adapters';
import { offlineAdapters } from './offline.adapters';
import { placeAdapters } from './place.adapters';
import { sessionAdapters } from './session.adapters';
import { talkAdapters } from './talk.adapters';

export const productionAdapters: Adapters = {
  ...sessionAdapters,
  ...offlineAdapters,
  ...mediaAdapters,
  ...placeAdapters,
  ...talkAdapters,
};
