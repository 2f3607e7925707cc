import { outbox } from '@/offline/outbox/outbox';

export const useOutbox = () => outbox;
