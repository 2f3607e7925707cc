import { NavLink, Text } from '@mantine/core';
import { type PresetFilter, type ServiceConfig, routes } from '@pindocket/contract';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { routeQuery } from '@/api/queryClient';
import { RowLink } from '@/components/ui/RowLink';
import { Section } from '@/components/ui/Section';
import { ServiceIcon } from '@/components/ui/ServiceIcon';
import { listAddress } from '@/utils/addresses';
import { formatTotal } from '@/utils/format';

interface Props {
  service: ServiceConfig;
}

const EVERYTHING: PresetFilter = { id: '', name: 'All', conditions: [] };
const MOST_LINES = 7;

function PresetLine({ service: { id }, preset }: Props & { preset: PresetFilter }) {
  const { name, conditions: filter, sort, home } = preset;
  const { data } = useQuery(
    routeQuery(routes.countItems, { params: { id }, query: { filter: JSON.stringify(filter) } }),
  );
  const colour = home === 'warning' && data?.count ? 'red' : undefined;
  return (
    <NavLink
      component={Link}
      to={listAddress(id, { filter, sort })}
      label={name}
      py={4}
      rightSection={
        data && (
          <Text span size="sm" fw={600} c={colour}>
            {formatTotal(data.count)}
          </Text>
        )
      }
    />
  );
}

export function ServiceSummary({ service }: Props) {
  const { id, name, description, icon, presetFilters } = service;
  return (
    <Section>
      <RowLink
        to={listAddress(id)}
        title={name}
        detail={description}
        icon={<ServiceIcon name={icon} size={20} />}
      />
      <div>
        {[EVERYTHING, ...presetFilters].slice(0, MOST_LINES).map((preset) => (
          <PresetLine key={preset.id} service={service} preset={preset} />
        ))}
      </div>
    </Section>
  );
}
