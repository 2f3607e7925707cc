import { type DataItem, meetsConditions } from '@pindocket/contract';
import { StatusPill } from '@/components/ui/StatusPill';
import { useRuleContext, useService } from '@/store/config.store';

interface Props {
  item: DataItem;
}

/** Marks an item that Home counts as a warning, such as an overdue job, with that preset's name. */
export function WarningPill({ item }: Props) {
  const service = useService(item.serviceId);
  const context = useRuleContext();
  const warning = service?.presetFilters.find(
    ({ home, conditions }) =>
      home === 'warning' && meetsConditions(service, item, conditions, context),
  );
  return warning ? <StatusPill label={warning.name} tone="danger" /> : null;
}
