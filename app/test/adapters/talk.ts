import type { TalkAdapters } from '@/device/talk.adapters';

export const createTalkAdapters = () => ({}) satisfies TalkAdapters;
