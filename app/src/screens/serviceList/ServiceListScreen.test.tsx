import { type Condition, Problem, meetsConditions, routes } from '@pindocket/contract';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import type { ServiceListParams } from '@/navigation/types';
import { stubRoute } from '../../../test/api';
import { aConfig, aService, anItem } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render';
import { ServiceListScreen } from './ServiceListScreen';

const service = aService({
  presetFilters: [
    { id: 'urgent', name: 'Urgent', conditions: [{ field: 'priority', op: 'gt', value: 5 }] },
  ],
});
const items = [10, 3, 1].map((priority) =>
  anItem({
    id: `JOB-${priority}`,
    sequence: priority,
    title: `Job ${priority}`,
    values: { priority },
  }),
);

async function openList(params: Partial<ServiceListParams> = {}, { canCreate = true } = {}) {
  await renderScreen(
    'ServiceList',
    ServiceListScreen,
    { serviceId: 'jobs', ...params },
    { config: aConfig({ services: [{ ...service, canCreate }] }), reaches: ['NewItem'] },
  );
}

const stubList = () =>
  stubRoute(routes.listItems, ({ query }) => {
    const conditions = JSON.parse(query.filter ?? '[]') as Condition[];
    const context = { userId: 'tech7', today: '2027-01-07' };
    return {
      items: items.filter((item) => meetsConditions(service, item, conditions, context)),
      nextCursor: null,
    };
  });

const press = async (label: string | RegExp) =>
  fireEventAsync.press(await screen.findByLabelText(label));
const type = (label: string, text: string) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);
const expectRows = (...titles: string[]) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByText(/^Job \d+$/)
        .map((row) => row.props.children)
        .sort(),
    ).toEqual(titles),
  );

async function pick(label: RegExp, option: string) {
  await press(label);
  await fireEventAsync.press(screen.getByRole('radio', { name: option }));
}

beforeEach(() => void stubList());

test('a preset narrows the list until it is tapped again', async () => {
  await openList();
  await press('Urgent');
  await expectRows('Job 10');
  expect(screen.getByLabelText('Urgent')).toBeChecked();
  await press('Urgent');
  await expectRows('Job 1', 'Job 10', 'Job 3');
});

test('a custom filter asks for what is missing, and then compares numbers as numbers', async () => {
  await openList();
  await press('Custom filter');
  await pick(/^Field/, 'Priority');
  await pick(/^Operator/, 'between');
  await type('From', '2');
  await press('Apply');
  expect(screen.getByText('Give a value')).toBeOnTheScreen();

  await type('To', '10');
  await press('Apply');
  await expectRows('Job 10', 'Job 3');
});

test('there is no New without the right to create', async () => {
  await openList({}, { canCreate: false });
  await expectRows('Job 1', 'Job 10', 'Job 3');
  expect(screen.queryByLabelText('New')).toBeNull();
});

test("New in a linked list starts with the link's values", async () => {
  const titles = { assignee: 'Ana Ruiz' };
  await openList({
    link: {
      label: 'Her jobs',
      conditions: [{ field: 'assignee', op: 'eq', value: 'ana' }],
      titles,
    },
  });
  await press('New');
  expect(navigationRef.getCurrentRoute()?.params).toEqual({
    serviceId: 'jobs',
    values: { assignee: 'ana' },
    titles,
  });
});

test('a failed list says why, and can be tried again', async () => {
  stubList().mockRejectedValueOnce(new Problem('server_error'));
  await openList();
  expect(await screen.findByText('The server could not finish this request')).toBeOnTheScreen();
  await press('Try again');
  await expectRows('Job 1', 'Job 10', 'Job 3');
});
