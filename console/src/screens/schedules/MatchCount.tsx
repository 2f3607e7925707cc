import { type Condition, type ServiceDef, routes, toTests } from '@pindocket/contract';
import { useQuery } from '@tanstack/react-query';
import { routeQuery } from '@/api/queryClient';
import { StatusPill } from '@/components/ui/StatusPill';
import { useRuleContext } from '@/hooks/useSession';
import { formatTotal } from '@/utils/format';

interface Props {
  service: ServiceDef;
  conditions: Condition[];
}

/** False while a condition is half written. */
function canRun(...filter: Parameters<typeof toTests>): boolean {
  try {
    toTests(...filter);
    return true;
  } catch {
    return false;
  }
}

export function MatchCount({ service, conditions }: Props) {
  const { data } = useQuery({
    ...routeQuery(routes.countItems, {
      params: { id: service.id },
      query: { filter: JSON.stringify(conditions) },
    }),
    enabled: canRun(service, conditions, useRuleContext()),
  });
  return data && <StatusPill tone="info">{`Matches ${formatTotal(data.count)} today`}</StatusPill>;
}
