import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { stubItem } from '../../../test/talk';
import { TeamScreen } from './TeamScreen';

const open = () => renderScreen('Team', TeamScreen, { itemId: 'JOB-1' });

test('lists each member with their role and their part in the item', async () => {
  const member = { fields: [], isCreator: false, hasWorked: false };
  stubItem({
    team: [
      { ...member, userId: 'tech7', name: 'Sam Okafor', role: 'Technician', fields: ['assignee'] },
      { ...member, userId: 'ana', name: 'Ana Reyes', role: 'Requester', isCreator: true },
    ],
  });
  await open();
  const [first, second] = await screen.findAllByRole('group');
  expect(first).toHaveTextContent(/Sam Okafor \(you\)TechnicianAssignee/);
  expect(second).toHaveTextContent(/Ana ReyesRequesterRaised it/);
});

test('an item that cannot be fetched offers another try, and no empty team', async () => {
  await open();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Nobody yet')).toBeNull();
});
