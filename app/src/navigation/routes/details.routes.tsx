import type { Values } from '@pindocket/contract';
import { DetailsScreen } from '@/screens/details/DetailsScreen';
import { HistoryScreen } from '@/screens/details/HistoryScreen';
import { NewItemScreen } from '@/screens/details/NewItemScreen';
import { Stack } from '../stack';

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

export const detailsScreens = (
  <>
    <Stack.Screen name="Details" component={DetailsScreen} />
    <Stack.Screen name="NewItem" component={NewItemScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
  </>
);
