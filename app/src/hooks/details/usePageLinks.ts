import {
  type DataItem,
  type ServiceConfig,
  linkConditions,
  valuesFromConditions,
} from '@pindocket/contract';
import { useConfig, useRuleContext } from '@/store/config.store';
import { titlesFrom } from '@/utils/itemWords';
import { useAppNavigation } from '../useAppNavigation';

/** The service's page links for one item. One that needs a value which the item lacks is left out. */
export function usePageLinks(service: ServiceConfig, item: DataItem) {
  const navigation = useAppNavigation();
  const { services } = useConfig();
  const context = useRuleContext();

  return service.pageLinks.flatMap((link, index) => {
    const target = services.find(({ id }) => id === link.targetServiceId);
    const conditions = linkConditions(link, item);
    if (!target || !conditions) return [];
    const { label, inline } = link;
    const serviceId = target.id;
    const named = Object.fromEntries(conditions.map(({ field, value }) => [field, value]));
    const titles = titlesFrom(item, named);
    return {
      key: index,
      label,
      inline,
      target,
      conditions,
      open: () =>
        navigation.push('ServiceList', { serviceId, link: { label, conditions, titles } }),
      create: () => {
        const values = valuesFromConditions(target, conditions, context);
        navigation.push('NewItem', { serviceId, values, titles });
      },
    };
  });
}

export type ItemLink = ReturnType<typeof usePageLinks>[number];
