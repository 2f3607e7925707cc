import { type DataItem, type ServiceConfig } from '@pindocket/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatusPill, toneOf } from '@/components/ui/StatusPill';
import { Typography } from '@/components/ui/Typography';
import { t } from '@/i18n';
import { useRuleContext, useService } from '@/store/config.store';
import { useItemDrafts } from '@/store/drafts.store';
import { spacing } from '@/theme';
import { formatNearDay, formatValue } from '@/utils/format';
import { WarningPill } from './WarningPill';

/** The list fields in words. The first date goes in the corner, and the rest follow the ID. */
function summarise(item: DataItem, service: ServiceConfig | undefined, today: string) {
  const parts = [item.id];
  let corner: string | undefined;
  for (const key of service?.listFields ?? []) {
    const field = service?.fields.find((candidate) => candidate.key === key);
    const value = item.values[key];
    if (!field || value === undefined || key === service?.titleField) continue;
    if (field.type === 'date' && !corner) {
      corner = `${field.label} ${formatNearDay(String(value), today)}`;
      continue;
    }
    const text = formatValue(field, value, item.lookupTitles[key]);
    // A bare "3" or "Yes" says nothing without its label.
    parts.push(
      typeof value === 'string' && field.type !== 'date' ? text : `${field.label} ${text}`,
    );
  }
  return { corner, subtitle: parts.join(' · ') };
}

/** A draft outranks a warning, as it tells a job finished with no signal from one still to do. */
function SecondPill({ item }: { item: DataItem }) {
  const last = useItemDrafts(item.id).at(-1);
  if (!last) return <WarningPill item={item} />;
  const name = last.kind === 'action' ? last.action.label : t('details.drafts.changes');
  return <StatusPill label={t('details.drafts.card', { name })} tone="warning" />;
}

interface Props {
  item: DataItem;
  onPress: (item: DataItem) => void;
}

export const ItemCard = memo(function ItemCard({ item, onPress }: Props) {
  const service = useService(item.serviceId);
  const { corner, subtitle } = summarise(item, service, useRuleContext().today);
  return (
    <Card testID={`item-${item.id}`} onPress={() => onPress(item)} style={styles.card}>
      <View style={styles.head}>
        <StatusPill label={item.status} tone={toneOf(service, item.status)} />
        <SecondPill item={item} />
        <Typography variant="small" color="muted" numberOfLines={1} style={styles.corner}>
          {corner}
        </Typography>
      </View>
      <Typography variant="strong" numberOfLines={2}>
        {item.title}
      </Typography>
      <View style={styles.foot}>
        <Typography variant="small" color="muted" numberOfLines={1} style={styles.subtitle}>
          {subtitle}
        </Typography>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginBottom: spacing.sm,
  },
  corner: { flexShrink: 1, marginStart: 'auto' },
  foot: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
  subtitle: { flex: 1 },
});
