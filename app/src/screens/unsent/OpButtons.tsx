import type { OutboxOp } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useConfirm } from '@/hooks/useConfirm';
import { useOutbox } from '@/hooks/useOutbox';
import { useShareUnsent } from '@/hooks/useShareUnsent';
import { TOUCH_TARGET, spacing } from '@/theme';
import { showError } from '@/utils/toast';

interface Props {
  /** The work in words, for sharing. */
  text: string;
  /** Absent for work that cannot be read. */
  op?: OutboxOp;
  onDiscard: () => Promise<void>;
}

export function OpButtons({ text, op, onDiscard }: Props) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const share = useShareUnsent();

  async function discard() {
    const isSure = await confirm({
      title: t('offline.unsent.discardTitle'),
      message: t('offline.unsent.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isSure) await onDiscard().catch(showError);
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon="trash-outline"
        size={22}
        color="dangerText"
        label={t('common.discard')}
        onPress={discard}
        style={styles.discard}
      />
      <Button variant="text" label={t('offline.unsent.share')} onPress={() => share(text, op)} />
      {op?.failure && op.state !== 'sending' && (
        <Button
          variant="outline"
          style={styles.retry}
          label={t('offline.unsent.retry')}
          onPress={() => outbox.retry(op.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginStart: -spacing.md },
  discard: { marginEnd: 'auto' },
  retry: { minHeight: TOUCH_TARGET },
});
