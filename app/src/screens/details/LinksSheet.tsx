import type { DataItem, ServiceConfig } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheets/Sheet';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { serviceIcon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { ItemLink } from '@/hooks/details/usePageLinks';
import { useConfig } from '@/store/config.store';

export type Destination = { link: ItemLink } | { itemId: string };

interface Props {
  service: ServiceConfig;
  item: DataItem;
  links: readonly ItemLink[];
  onChoose: (destination: Destination) => void;
}

/** The items that this one's lookups point at, then the configured page links. */
export function LinksSheet({ service, item, links, onChoose }: Props) {
  const { t } = useTranslation();
  const { services } = useConfig();

  const pages = links.map((link) => {
    const { label: title, target } = link;
    return { title, hint: target.name, icon: target.icon, to: { link } };
  });
  const pointedAt = service.fields.flatMap(({ key, label, lookupServiceId }) => {
    const target = services.find(({ id }) => id === lookupServiceId);
    // A target that the user may not read comes without its title.
    const title = item.lookupTitles[key];
    if (!target || !title) return [];
    return { title, hint: label, icon: target.icon, to: { itemId: String(item.values[key]) } };
  });
  const rows = [...pointedAt, ...pages];

  return (
    <Sheet title={t('details.links.title')} flush>
      {rows.map(({ title, hint, icon, to }, index) => (
        <ListRow
          key={index}
          title={title}
          subtitle={title.startsWith(hint) ? undefined : hint}
          divided={index > 0}
          leading={<Avatar square size={42} icon={serviceIcon(icon)} />}
          onPress={() => onChoose(to)}
        />
      ))}
      {rows.length === 0 && <EmptyState icon="link-outline" title={t('details.links.none')} />}
    </Sheet>
  );
}
