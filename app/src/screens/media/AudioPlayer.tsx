import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { setAudioUse } from '@/device/media/audioMode';
import type { MediaSource } from '@/device/media/fileStore';
import { spacing } from '@/theme';
import { formatDuration } from '@/utils/formatDuration';

const JUMP_SECONDS = 10;
const AS_GOOD_AS_ENDED_SECONDS = 0.2;

interface Props {
  source: MediaSource;
  /** Serves until the player has read the clip's own length. */
  durationMs?: number;
}

export function AudioPlayer({ source, durationMs = 0 }: Props) {
  const { t } = useTranslation();
  const player = useAudioPlayer(source, { updateInterval: 200 });
  const { playing, didJustFinish, currentTime, duration, error } = useAudioPlayerStatus(player);
  const length = duration > 0 && Number.isFinite(duration) ? duration : durationMs / 1000;
  const isPlaying = playing && !didJustFinish;

  async function toggle() {
    if (isPlaying) return player.pause();
    await setAudioUse('playback');
    if (currentTime > length - AS_GOOD_AS_ENDED_SECONDS) await player.seekTo(0);
    player.play();
  }

  const jump = (seconds: number) =>
    player.seekTo(Math.min(Math.max(currentTime + seconds, 0), length));

  return (
    <Card style={styles.card}>
      <ProgressBar fraction={length ? currentTime / length : 0} label={t('media.played')} />
      <View style={styles.times}>
        {[currentTime, length].map((seconds, index) => (
          <Typography key={index} variant="small" color="muted">
            {formatDuration(seconds * 1000)}
          </Typography>
        ))}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="play-back-outline"
          label={t('media.rewind', { seconds: JUMP_SECONDS })}
          onPress={() => jump(-JUMP_SECONDS)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'media.pause' : 'media.play')}
          color="onPrimary"
          fill="primary"
          size={28}
          onPress={toggle}
          style={styles.main}
        />
        <IconButton
          icon="play-forward-outline"
          label={t('media.skip', { seconds: JUMP_SECONDS })}
          onPress={() => jump(JUMP_SECONDS)}
        />
      </View>
      {error ? <Notice tone="danger" message={t('media.unplayable')} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: spacing.sm, paddingTop: spacing.lg },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  main: { width: 64, height: 64 },
});
