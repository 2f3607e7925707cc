import type { TalkAdapters } from '@/device/talk.adapters';
import type { PushChannel } from '@/socket/pushChannel';
import { socketChannel } from '@/socket/socketChannel';
import { localPushChannel } from './localPushChannel';

const nothing = async () => undefined;

/** Test messages arrive beside the server's own, so that a forward between two tabs works too. */
const push: PushChannel = {
  subscribe(handler) {
    const endings = [localPushChannel, socketChannel].map((channel) => channel.subscribe(handler));
    return () => endings.forEach((end) => end());
  },
  registerDevice: () => socketChannel.registerDevice(),
};

/** A page has no icon badge and no background time, so the Inbox tab's badge is all that shows. */
export const talkStandIns: TalkAdapters = {
  push,
  notifier: {
    prepare: nothing,
    isRefused: async () => false,
    show: nothing,
    setUnread: nothing,
    onTap: () => () => undefined,
  },
  backgroundCheck: { start: nothing, stop: nothing },
};
