export type MediaRoutes = {
  Attachments: { itemId: string };
};

export const mediaScreens = <></>;
