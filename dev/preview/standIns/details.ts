import type { DetailsAdapters } from '@/device/details.adapters';

export const detailsStandIns: DetailsAdapters = {};
