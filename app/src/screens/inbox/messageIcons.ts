import type { InboxMessage } from '@pindocket/contract';
import type { IconName } from '@/components/ui/Icon';

export const MESSAGE_ICONS: Record<InboxMessage['kind'], IconName> = {
  forward: 'arrow-redo-outline',
  assignment: 'construct-outline',
  comment: 'chatbubble-outline',
  status: 'swap-horizontal-outline',
  created: 'flag-outline',
  announcement: 'megaphone-outline',
};
