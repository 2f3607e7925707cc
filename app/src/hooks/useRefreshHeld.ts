import { refreshHeld } from '@/offline/items';

export const useRefreshHeld = () => refreshHeld;
