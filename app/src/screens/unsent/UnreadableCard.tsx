import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/StatusPill';
import { Typography } from '@/components/ui/Typography';
import type { UnreadableWork } from '@/hooks/useUnreadableWork';
import { spacing } from '@/theme';
import { OpButtons } from './OpButtons';

interface Props {
  record: UnreadableWork;
}

export function UnreadableCard({ record }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <StatusPill label={t('offline.unsent.state.failed')} tone="danger" />
      <Typography variant="strong">{t('offline.unsent.unreadableTitle')}</Typography>
      <Typography color="muted">{t('offline.unsent.unreadableMessage')}</Typography>
      <OpButtons text={record.text} onDiscard={record.discard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm, marginBottom: spacing.md },
});
