import type { DetailsAdapters } from '@/device/details.adapters';

export const createDetailsAdapters = () => ({}) satisfies DetailsAdapters;
