import type { PushChannel } from '@/socket/pushChannel';
import { socketChannel } from '@/socket/socketChannel';
import { type BackgroundCheck, systemBackgroundCheck } from './backgroundCheck';
import { type Notifier, systemNotifier } from './notifier';

export interface TalkAdapters {
  push: PushChannel;
  notifier: Notifier;
  backgroundCheck: BackgroundCheck;
}

export const talkAdapters: TalkAdapters = {
  push: socketChannel,
  notifier: systemNotifier,
  backgroundCheck: systemBackgroundCheck,
};
