import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import type { RunningAction } from '@/hooks/details/useItemActions';
import { spacing } from '@/theme';

interface Props {
  running: RunningAction;
}

/** Shown while an action waits for the ticks and uploads that must arrive before it. */
export function FlushProgressLine({ running: { progress, cancel } }: Props) {
  const { t } = useTranslation();
  if (!progress || progress.sent === progress.total) return null;
  const words = t('details.actions.sending', { sent: progress.sent, total: progress.total });
  return (
    <ButtonRow>
      <View style={styles.progress}>
        <Typography variant="small">{words}</Typography>
        <ProgressBar label={words} fraction={progress.fraction} />
      </View>
      <Button variant="text" label={t('common.cancel')} onPress={cancel} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: spacing.xs },
});
