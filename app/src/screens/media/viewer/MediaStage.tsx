import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { PanZoom } from '@/components/panZoom/PanZoom';
import { Avatar } from '@/components/ui/Avatar';
import { ErrorState } from '@/components/ui/ErrorState';
import { Loading } from '@/components/ui/Loading';
import { useMediaSource, whereaboutsOf } from '@/hooks/useMediaSource';
import type { ShownAttachment } from '@/offline/outbox/overlay';
import { spacing, useTheme } from '@/theme';
import { AudioPlayer } from '../AudioPlayer';
import { titleOf } from '../describeAttachment';
import { VideoPlayer } from './VideoPlayer';

interface Props {
  attachment: ShownAttachment;
}

/** Shows a picture or plays a clip. */
export function MediaStage({ attachment }: Props) {
  const { colors } = useTheme();
  const { type, durationMs, widthPx: width = 1, heightPx: height = 1 } = attachment;
  const use = type === 'audio' || type === 'video' ? 'playable' : 'wholeFile';
  const { source, error, retry } = useMediaSource(use, whereaboutsOf(attachment));

  if (!source) return error ? <ErrorState error={error} onRetry={() => retry()} /> : <Loading />;
  if (type === 'audio') {
    return (
      <View style={styles.sound}>
        <Avatar icon="mic-outline" size={120} />
        <AudioPlayer key={source.uri} source={source} durationMs={durationMs} />
      </View>
    );
  }
  return (
    <View style={[styles.fill, { backgroundColor: colors.stage }]}>
      {type === 'video' ? (
        <VideoPlayer key={source.uri} source={source} />
      ) : (
        <PanZoom contentSize={{ width, height }}>
          <Image
            source={source}
            accessibilityLabel={titleOf(attachment)}
            cachePolicy="none"
            // A larger picture, from the console, would not fit in a phone's graphics memory.
            allowDownscaling={width * height > 16_000_000}
            style={styles.fill}
          />
        </PanZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sound: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.gutter,
  },
});
