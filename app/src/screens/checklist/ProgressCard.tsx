import type { ChecklistEntry } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { progressOf } from '@/components/checklist/checklistState';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { radius, spacing, useTheme } from '@/theme';

interface Props {
  itemId: string;
  checklist: readonly ChecklistEntry[];
}

export function ProgressCard({ itemId, checklist }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { done, failed, total } = progressOf(checklist);
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Typography variant="strong">{t('talk.checklist.progress', { done, total })}</Typography>
        {failed > 0 && (
          <Typography variant="label" color="dangerText">
            {t('talk.checklist.failed', { count: failed })}
          </Typography>
        )}
        <Typography variant="small" color="muted" style={styles.id}>
          {itemId}
        </Typography>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View style={{ flexGrow: done - failed, backgroundColor: colors.success }} />
        <View style={{ flexGrow: failed, backgroundColor: colors.danger }} />
        <View style={{ flexGrow: total - done }} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  id: { marginStart: 'auto' },
  bar: { height: 8, flexDirection: 'row', borderRadius: radius.round, overflow: 'hidden' },
});
