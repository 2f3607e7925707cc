import type { Values } from '@pindocket/contract';

export type DetailsRoutes = {
  /** With `actionId`, from a scanned code, the page asks whether to run that action. */
  Details: { itemId: string; actionId?: string };
  NewItem: {
    serviceId: string;
    values?: Values;
    titles?: Record<string, string>;
    draftId?: string;
    /** Raised in the middle of other work, so saving returns there and not to the new item. */
    isAside?: boolean;
  };
  History: { itemId: string };
};

export const detailsScreens = <></>;
