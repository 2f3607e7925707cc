export type TalkAdapters = object;

export const talkAdapters: TalkAdapters = {};
