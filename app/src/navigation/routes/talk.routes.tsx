export type TalkRoutes = {
  Comments: { itemId: string };
  Checklist: { itemId: string };
  Team: { itemId: string };
  Forward: { itemId: string };
  Message: { messageId: string };
};

export const talkScreens = <></>;
