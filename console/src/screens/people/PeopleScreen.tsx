import { Text } from '@mantine/core';
import { type User, routes } from '@pindocket/contract';
import { useSuspenseQuery } from '@tanstack/react-query';
import { routeQuery } from '@/api/queryClient';
import { NewButton } from '@/components/ui/NewButton';
import { Page } from '@/components/ui/Page';
import { RowLink } from '@/components/ui/RowLink';
import { SearchableTable } from '@/components/ui/SearchableTable';
import { StatusPill } from '@/components/ui/StatusPill';
import { useConfiguration } from '@/hooks/useConfiguration';
import { InviteButton } from './InviteButton';

export function PeopleScreen() {
  const { users, roles } = useConfiguration();
  const { devices } = useSuspenseQuery(routeQuery(routes.listDevices, {})).data;
  const registered = new Set(devices.map(({ userId }) => userId));

  const rolesOf = (user: User) =>
    [
      ...(user.admin ? ['Administrator'] : []),
      ...roles.filter(({ id }) => user.roles.includes(id)).map(({ name }) => name),
    ].join(', ');

  function stateOf({ id, disabled }: User) {
    if (disabled) return <StatusPill tone="danger">Disabled</StatusPill>;
    return registered.has(id) ? (
      <StatusPill tone="success">Registered</StatusPill>
    ) : (
      <StatusPill>Not registered</StatusPill>
    );
  }

  return (
    <Page
      title="People"
      description="Everyone who uses the app or this console."
      actions={<NewButton>New person</NewButton>}
    >
      <SearchableTable
        label="People"
        rows={users.toSorted((a, b) => a.name.localeCompare(b.name))}
        textOf={(user) => [user.name, user.id, user.email, user.phone, rolesOf(user)].join(' ')}
        empty={null}
        columns={[
          {
            heading: 'Name',
            cell: ({ id, name }) => <RowLink to={`${id}/edit`} title={name} detail={id} />,
          },
          {
            heading: 'Roles',
            cell: (user) =>
              rolesOf(user) || (
                <Text span inherit c="dimmed">
                  None
                </Text>
              ),
          },
          {
            heading: 'Reached at',
            cell: ({ email, phone }) => (
              <>
                {email}
                <Text size="xs" c="dimmed">
                  {phone}
                </Text>
              </>
            ),
          },
          { heading: 'State', cell: stateOf },
          { ta: 'right', cell: (user) => <InviteButton user={user} size="xs" variant="default" /> },
        ]}
      />
    </Page>
  );
}
