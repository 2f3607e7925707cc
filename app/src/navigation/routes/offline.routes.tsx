export type OfflineRoutes = {
  UnsentWork: undefined;
};

export const offlineScreens = <></>;
