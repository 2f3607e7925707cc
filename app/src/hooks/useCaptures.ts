import { type Destination, capturesFor } from '@/offline/media/captures';

export const useCaptures = (destination: Destination) => capturesFor(destination);
