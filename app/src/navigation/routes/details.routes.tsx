import type { Values } from '@pindocket/contract';

export type DetailsRoutes = {
  Details: { itemId: string };
  NewItem: {
    serviceId: string;
    values?: Values;
    titles?: Record<string, string>;
    draftId?: string;
  };
  History: { itemId: string };
};

export const detailsScreens = <></>;
