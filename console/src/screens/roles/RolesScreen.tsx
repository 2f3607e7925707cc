import { IoShieldCheckmarkOutline } from 'react-icons/io5';
import { CardTable } from '@/components/ui/CardTable';
import { Empty } from '@/components/ui/Empty';
import { NewButton } from '@/components/ui/NewButton';
import { Page } from '@/components/ui/Page';
import { RowLink } from '@/components/ui/RowLink';
import { useConfiguration } from '@/hooks/useConfiguration';

export function RolesScreen() {
  const { roles, services, users } = useConfiguration();
  return (
    <Page
      title="Roles"
      description="What people may see and do. Nothing is granted by default."
      actions={<NewButton>New role</NewButton>}
    >
      <CardTable
        label="Roles"
        rows={roles}
        empty={
          <Empty
            icon={IoShieldCheckmarkOutline}
            title="No roles yet"
            hint="Add a role, tick its rights, then give it to people."
          />
        }
        columns={[
          {
            heading: 'Role',
            cell: ({ id, name, dispatch }) => (
              <RowLink
                to={`${id}/edit`}
                title={name}
                detail={dispatch ? 'App and console' : 'App'}
                icon={<IoShieldCheckmarkOutline size={18} />}
              />
            ),
          },
          {
            heading: 'Sees',
            cell: (role) =>
              services
                .filter(({ id }) => role.services[id]?.read)
                .map(({ name }) => name)
                .join(', ') || 'Nothing',
          },
          {
            heading: 'People',
            ta: 'right',
            cell: ({ id }) => users.filter((user) => user.roles.includes(id)).length,
          },
        ]}
      />
    </Page>
  );
}
