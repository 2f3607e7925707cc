import {
  ATTACHMENT_TYPES,
  type Change,
  type HistoryEntry,
  type ServiceConfig,
} from '@pindocket/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { t } from '@/i18n';
import { spacing, useTheme } from '@/theme';
import { formatDateTime, formatValue } from '@/utils/format';

const ICONS: Record<HistoryEntry['kind'], IconName> = {
  created: 'add',
  edited: 'create-outline',
  imported: 'download-outline',
  action: 'flash-outline',
  comment: 'chatbubble-outline',
  checklist: 'checkbox-outline',
  attachment: 'attach',
  pin: 'pin-outline',
  located: 'location-outline',
  deleted: 'trash-outline',
  restored: 'arrow-undo-outline',
};

function describeChange(change: Change, service: ServiceConfig | undefined): string {
  const fields = service
    ? [...service.fields, ...service.actions.flatMap(({ inputs }) => inputs)]
    : [];
  const field = fields.find(({ key }) => key === change.field) ?? ({ type: 'text' } as const);
  const from = formatValue(field, change.from, change.fromTitle);
  const to = formatValue(field, change.to, change.toTitle) || t('details.empty');
  return from ? t('details.history.change', { from, to }) : to;
}

function wordsFor({ kind, label }: HistoryEntry): { title: string; about?: string } {
  if ((kind === 'action' || kind === 'checklist') && label) return { title: label };
  const type = kind === 'attachment' && ATTACHMENT_TYPES.find((known) => known === label);
  if (type) return { title: t(`details.history.added.${type}`) };
  return { title: t(`details.history.kinds.${kind}`), about: label };
}

interface Props {
  entry: HistoryEntry;
  service: ServiceConfig | undefined;
  divided: boolean;
}

export const HistoryRow = memo(function HistoryRow({ entry, service, divided }: Props) {
  const { colors } = useTheme();
  const { title, about } = wordsFor(entry);
  return (
    <View style={[styles.row, divided && { borderTopWidth: 1, borderTopColor: colors.border }]}>
      <Avatar icon={ICONS[entry.kind]} size={38} />
      <View style={styles.words}>
        <Typography variant="strong">{title}</Typography>
        {about ? <Typography variant="small">{about}</Typography> : null}
        {entry.changes.map((change) => (
          <Typography key={change.field} variant="small" selectable>
            <Typography variant="label">{change.label}: </Typography>
            {describeChange(change, service)}
          </Typography>
        ))}
        <Typography variant="small" color="muted">
          {entry.userName ?? t('details.history.system')} · {formatDateTime(entry.at)}
        </Typography>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  words: { flex: 1, gap: 2 },
});
