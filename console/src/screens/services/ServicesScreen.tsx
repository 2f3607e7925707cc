import { StarterOffer } from '@/components/configuration/StarterOffer';
import { CardTable } from '@/components/ui/CardTable';
import { NewButton } from '@/components/ui/NewButton';
import { Page } from '@/components/ui/Page';
import { RowLink } from '@/components/ui/RowLink';
import { ServiceIcon } from '@/components/ui/ServiceIcon';
import { useConfiguration } from '@/hooks/useConfiguration';

export function ServicesScreen() {
  const { services, roles } = useConfiguration();
  return (
    <Page
      title="Services"
      description="Each is a kind of record, and a tile on the app’s Home."
      actions={<NewButton>New service</NewButton>}
    >
      <CardTable
        label="Services"
        rows={services.toSorted((a, b) => a.order - b.order)}
        empty={<StarterOffer />}
        columns={[
          {
            heading: 'Service',
            miw: 220,
            cell: ({ id, name, description, icon }) => (
              <RowLink
                to={`${id}/edit`}
                title={name}
                detail={description}
                icon={<ServiceIcon name={icon} size={20} />}
              />
            ),
          },
          {
            heading: 'Seen by',
            cell: ({ id }) =>
              roles
                .filter((role) => role.services[id]?.read)
                .map(({ name }) => name)
                .join(', ') || 'No role yet',
          },
          { heading: 'ID prefix', cell: ({ idPrefix }) => idPrefix },
          { heading: 'Fields', ta: 'right', cell: ({ fields }) => fields.length },
          { heading: 'Actions', ta: 'right', cell: ({ actions }) => actions.length },
        ]}
      />
    </Page>
  );
}
