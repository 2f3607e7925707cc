import { LIMITS } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PermissionNotice } from '@/components/media/PermissionNotice';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { useCaptures } from '@/hooks/useCaptures';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMediaPermission } from '@/hooks/useMediaPermission';
import { useVoiceRecorder } from '@/hooks/useVoiceRecorder';
import type { ScreenProps } from '@/navigation/types';
import { radius, spacing, useTheme } from '@/theme';
import { formatDuration } from '@/utils/formatDuration';
import { showToast } from '@/utils/toast';
import { AudioPlayer } from './AudioPlayer';

export function RecordVoiceScreen({ route }: ScreenProps<'RecordVoice'>) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const microphone = useMediaPermission('microphone');
  const { isRecording, elapsedMs, loudness, clip, start, stop } = useVoiceRecorder();
  const { saveVoice } = useCaptures({ itemId: route.params.itemId });
  const leave = useDiscardGuard(isRecording || !!clip, t('media.discardRecording'));

  async function save({ uri, durationMs }: NonNullable<typeof clip>) {
    await saveVoice(uri, durationMs);
    showToast(t('media.voiceSaved'));
    leave();
  }

  const footer = clip ? (
    <ButtonRow>
      <Button grow variant="outline" label={t('media.recordAgain')} onPress={start} />
      <Button grow label={t('common.save')} onPress={() => save(clip)} />
    </ButtonRow>
  ) : (
    <Button
      variant={isRecording ? 'danger' : 'primary'}
      icon={isRecording ? 'stop' : 'mic'}
      label={t(isRecording ? 'media.stopRecording' : 'media.startRecording')}
      disabled={microphone.state !== 'granted'}
      onPress={isRecording ? stop : start}
    />
  );

  function content() {
    if (clip) return <AudioPlayer source={{ uri: clip.uri }} durationMs={clip.durationMs} />;
    if (microphone.state === 'refused') {
      return <PermissionNotice kind="microphone" onRetry={microphone.ask} />;
    }
    const halo = { backgroundColor: tones.danger.fill, transform: [{ scale: 1.1 + loudness / 2 }] };
    const limit = formatDuration(LIMITS.voiceSeconds * 1000);
    return (
      <>
        <View style={styles.microphone}>
          {isRecording && <View style={[styles.halo, halo]} />}
          <Avatar icon="mic-outline" size={120} />
        </View>
        <Typography role="timer" variant="display" centered>
          {t('media.timer', { elapsed: formatDuration(elapsedMs), limit })}
        </Typography>
        <Typography color={isRecording ? 'dangerText' : 'muted'} centered>
          {isRecording
            ? t('media.recording')
            : t('media.readyToRecord', { minutes: LIMITS.voiceSeconds / 60 })}
        </Typography>
      </>
    );
  }

  return (
    <Screen scroll title={t('media.recordVoice')} footer={footer} contentStyle={styles.centred}>
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  microphone: { alignSelf: 'center', margin: spacing.xxl },
  halo: { position: 'absolute', inset: 0, borderRadius: radius.round },
});
