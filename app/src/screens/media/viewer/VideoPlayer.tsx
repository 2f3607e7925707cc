import { useEvent } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { setAudioUse } from '@/device/media/audioMode';
import type { MediaSource } from '@/device/media/fileStore';
import { spacing } from '@/theme';
import { showError } from '@/utils/toast';

interface Props {
  source: MediaSource;
}

export function VideoPlayer({ source }: Props) {
  const { t } = useTranslation();
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => void setAudioUse('playback').catch(showError), []);

  return (
    <>
      <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />
      {status === 'error' && (
        <Notice tone="danger" message={t('media.unplayable')} style={styles.notice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  notice: { margin: spacing.gutter },
});
