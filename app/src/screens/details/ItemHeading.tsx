import type { DataItem, ServiceConfig } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WarningPill } from '@/components/WarningPill';
import { StatusPill, toneOf } from '@/components/ui/StatusPill';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import { formatWhen } from '@/utils/format';
import { describeItem } from '@/utils/itemWords';

/** A longer title is set smaller, so that all of it shows and the next to-do stays in view. */
const SHORT_TITLE = 50;

interface Props {
  service: ServiceConfig;
  item: DataItem;
}

export function ItemHeading({ service, item }: Props) {
  const { t } = useTranslation();
  return (
    <View testID="item-heading">
      <View style={styles.state}>
        <StatusPill label={item.status} tone={toneOf(service, item.status)} />
        <WarningPill item={item} />
        <Typography variant="small" color="muted" style={styles.updated}>
          {t('details.updated', { when: formatWhen(item.updatedAt) })}
        </Typography>
      </View>
      <Typography
        role="heading"
        variant={item.title.length > SHORT_TITLE ? 'heading' : 'title'}
        numberOfLines={6}
        selectable
      >
        {item.title}
      </Typography>
      <Typography variant="small" color="muted" numberOfLines={2} style={styles.about}>
        {describeItem(service, item).join(' · ') || service.name}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  updated: { marginStart: 'auto' },
  about: { marginTop: 2 },
});
