import { type TemplateContext, fillValues } from '@pindocket/contract';
import { useRuleContext, useService } from '@/store/config.store';
import { titlesFrom } from '@/utils/itemWords';
import { useAppNavigation } from './useAppNavigation';
import { useEntry } from './useItemDetails';

/** Opens a new job filled in from the item and its failed check, where the service offers one. */
export function useRemedialJob(itemId: string) {
  const navigation = useAppNavigation();
  const context = useRuleContext();
  const item = useEntry(itemId)?.item;
  const template = useService(item?.serviceId)?.remedial;
  const target = useService(template?.serviceId);
  if (!item || !template || !target) return undefined;

  return (check: NonNullable<TemplateContext['check']>) => {
    const fields = target.fields.filter(({ editable }) => editable);
    const values = fillValues(fields, template.values, { ...context, item, check });
    const titles = titlesFrom(item, values);
    navigation.push('NewItem', { serviceId: target.id, values, titles, isAside: true });
  };
}
