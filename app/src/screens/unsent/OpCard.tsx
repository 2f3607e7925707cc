import type { OutboxOp, Tone } from '@pindocket/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { StatusPill } from '@/components/ui/StatusPill';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOutbox } from '@/hooks/useOutbox';
import { useUploadProgress } from '@/hooks/useUploadProgress';
import { useConfig } from '@/store/config.store';
import { TOUCH_TARGET, spacing } from '@/theme';
import { formatDateTime, formatWhen } from '@/utils/format';
import { OpButtons } from './OpButtons';
import { describeOp } from './describeOp';

const TONES: Record<OutboxOp['state'], Tone> = {
  pending: 'warning',
  sending: 'info',
  failed: 'danger',
};

interface Props {
  op: OutboxOp;
}

export const OpCard = memo(function OpCard({ op }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const progress = useUploadProgress(op.id);
  const { icon, title, content } = describeOp(op, useConfig().layouts);
  const { itemId, state, failure, moment } = op;
  const item = [itemId, op.itemTitle].filter(Boolean).join(' · ');
  const status =
    progress === undefined
      ? t(`offline.unsent.state.${state}`)
      : t('offline.unsent.progress', { percent: Math.round(progress * 100) });

  return (
    <Card testID="unsent-op" style={styles.card}>
      <View style={styles.head}>
        <StatusPill label={status} tone={TONES[state]} />
        <Typography variant="small" color="muted">
          {formatWhen(moment.shown)}
        </Typography>
      </View>
      <Touchable onPress={() => navigation.push('Details', { itemId })} style={styles.subject}>
        <Avatar icon={icon} />
        <View style={styles.words}>
          <Typography variant="strong">{title}</Typography>
          <Typography variant="small" color="muted" numberOfLines={2}>
            {item}
          </Typography>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
      {content !== '' && <Typography selectable>{content}</Typography>}
      {failure && state !== 'sending' && (
        <Notice
          tone={state === 'failed' ? 'danger' : 'neutral'}
          message={t(`offline.unsent.reason.${failure.cause}`, { message: failure.message })}
        />
      )}
      <OpButtons
        op={op}
        onDiscard={() => outbox.discard(op.id)}
        text={[item, `${title}, ${formatDateTime(moment.shown)}`, content].join('\n')}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm, marginBottom: spacing.md },
  head: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  subject: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
