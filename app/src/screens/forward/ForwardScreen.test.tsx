import { routes } from '@pindocket/contract';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { StackActions } from '@react-navigation/native';
import { navigationRef } from '@/navigation/navigationRef';
import { stubRoute } from '../../../test/api';
import { renderScreen } from '../../../test/render';
import { stubItem } from '../../../test/talk';
import { ForwardScreen } from './ForwardScreen';

const person = (userId: string, name: string) => ({ userId, name, role: 'Technician' });
const emile = person('emile', 'Émile Roux');
const press = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

beforeEach(async () => {
  stubItem({ team: [{ ...emile, fields: [], isCreator: true, hasWorked: false }] });
  stubRoute(routes.listPeople, () => ({
    people: [person('ana', 'Ana Reyes'), emile, person('tech7', 'Sam Okafor')],
  }));
  await renderScreen('Forward', ForwardScreen, { itemId: 'JOB-1' }, { reaches: ['Details'] });
  await act(async () => {
    navigationRef.dispatch(StackActions.replace('Details'));
    navigationRef.navigate('Forward', { itemId: 'JOB-1' });
  });
});

test("lists the item's team first, leaves out the user, and searches without accents", async () => {
  const names = () => screen.getAllByText(/Reyes|Roux|Okafor/).map(({ props }) => props.children);
  await waitFor(() => expect(names()).toEqual(['Émile Roux', 'Ana Reyes']));
  fireEvent.changeText(screen.getByLabelText('Search people'), 'emile');
  expect(names()).toEqual(['Émile Roux']);
});

test('a double tap sends one forward, and returns to the item', async () => {
  const sent = stubRoute(routes.forwardItem, ({ body }) => ({
    message: '',
    ...body,
    itemId: 'JOB-1',
    fromUserId: 'tech7',
    sentAt: new Date().toISOString(),
  }));
  await press(/Ana Reyes/);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Before lunch?');
  expect(screen.getByText('13 / 500')).toBeOnTheScreen();
  const send = screen.getByRole('button', { name: 'Send' });
  fireEvent.press(send);
  await fireEventAsync.press(send);
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Details'));
  await waitFor(() =>
    expect(sent.mock.calls).toMatchObject([
      [{ body: { toUserId: 'ana', message: 'Before lunch?' } }],
    ]),
  );
});

test('leaving with an unsent message asks first', async () => {
  await press(/Ana Reyes/);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Before lunch?');
  await press('Back');
  await press('Cancel');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Before lunch?');
});
