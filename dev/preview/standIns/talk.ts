import type { TalkAdapters } from '@/device/talk.adapters';

export const talkStandIns: TalkAdapters = {};
