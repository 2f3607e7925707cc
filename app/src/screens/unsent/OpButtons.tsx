import type { OutboxOp } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { useOutbox } from '@/hooks/useOutbox';
import { useShareUnsent } from '@/hooks/useShareUnsent';
import { spacing } from '@/theme';
import { showError } from '@/utils/toast';

interface Props {
  id: string;
  /** The work in words, for sharing. */
  text: string;
  /** Absent for work that cannot be read. */
  op?: OutboxOp;
}

export function OpButtons({ id, text, op }: Props) {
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
    if (isSure) await outbox.discard(id).catch(showError);
  }

  return (
    <View style={styles.buttons}>
      <Button variant="text" label={t('common.discard')} onPress={discard} />
      <Button variant="text" label={t('offline.unsent.share')} onPress={() => share(text, op)} />
      {op?.failure && op.state !== 'sending' && (
        <Button variant="text" label={t('offline.unsent.retry')} onPress={() => outbox.retry(id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginEnd: -spacing.sm,
  },
});
