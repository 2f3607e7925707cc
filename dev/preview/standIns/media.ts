import type { MediaAdapters } from '@/device/media.adapters';

export const mediaStandIns: MediaAdapters = {};
