import type { MediaAdapters } from '@/device/media.adapters';

export const createMediaAdapters = () => ({}) satisfies MediaAdapters;
