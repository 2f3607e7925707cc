export type PlaceRoutes = {
  Layout: { itemId: string };
  Map: { itemId: string };
};

export const placeScreens = <></>;
