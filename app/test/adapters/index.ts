import type { Adapters } from '@/device/adapters';
import { createMediaAdapters } from './media';
import { createOfflineAdapters } from './offline';
import { createPlaceAdapters } from './place';
import { createSessionAdapters } from './session';
import { createTalkAdapters } from './talk';

export const createAdapters = () =>
  ({
    ...createSessionAdapters(),
    ...createOfflineAdapters(),
    ...createMediaAdapters(),
    ...createPlaceAdapters(),
    ...createTalkAdapters(),
  }) satisfies Adapters;
