import { useInboxStore } from '@/store/inbox.store';
import { unreadCountOf } from '@/utils/inboxState';

export const useUnreadCount = (): number => useInboxStore(unreadCountOf);
