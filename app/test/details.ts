import {
  type DataItem,
  type ItemDetails,
  type ServiceConfig,
  rightsOn,
  routes,
} from '@pindocket/contract';
import { act, cleanupAsync, fireEventAsync, screen } from '@testing-library/react-native';
import { DetailsScreen } from '@/screens/details/DetailsScreen';
import { useConnectionStore } from '@/store/connection.store';
import { abandonSession } from '@/store/session.store';
import { stubRoute } from './api';
import { aConfig, aService, anItem } from './fixtures';
import { registerPhone, renderScreen } from './render';

export const detailsOf = (item: DataItem, service = aService()): ItemDetails => ({
  item,
  rights: rightsOn(service, item, { userId: 'tech7', today: '2027-01-04' }),
  comments: [],
  checklist: [],
  team: [],
  attachments: [],
});

interface Opening extends Partial<ItemDetails> {
  service?: ServiceConfig;
  actionId?: string;
}

export async function openDetails({
  service = aService(),
  item = anItem(),
  actionId,
  ...parts
}: Opening = {}) {
  stubRoute(routes.getItem, () => ({ ...detailsOf(item, service), ...parts }));
  const config = aConfig({ services: [service] });
  stubRoute(routes.getConfig, () => config);
  const params = { itemId: item.id, actionId };
  await renderScreen('Details', DetailsScreen, params, {
    config,
    reaches: ['Checklist', 'NewItem', 'ServiceList'],
  });
  await screen.findByTestId('item-heading', { includeHiddenElements: true });
}

/** The last match, since a dialog is drawn after the screen below it. */
export async function press(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  const matches = await screen.findAllByRole(role, { name });
  await fireEventAsync.press(matches.at(-1)!);
}

export const type = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

export const setOnline = (isOnline: boolean) =>
  act(async () => useConnectionStore.setState({ hasNetwork: isOnline, isReachable: isOnline }));

/** Ends every screen unasked, then starts again on the same storage. */
export async function restart(phone: Parameters<typeof registerPhone>[0]) {
  await cleanupAsync();
  await abandonSession();
  await registerPhone(phone);
}
