import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useMediaSource } from '@/hooks/useMediaSource';
import type { Whereabouts } from '@/offline/media/sources';
import { useTheme } from '@/theme';
import { mediaColors } from '@/theme/media';

const ICONS = {
  photo: 'image-outline',
  video: 'videocam-outline',
  document: 'document-text-outline',
  audio: 'mic-outline',
  signature: 'create-outline',
} as const;

interface Props {
  media: Whereabouts;
  style?: StyleProp<ViewStyle>;
}

/** An attachment's picture, over the icon of its type for when there is none. */
export function Thumbnail({ media, style }: Props) {
  const { colors } = useTheme();
  const { source } = useMediaSource('thumbnail', media);
  const isSignature = media.type === 'signature';
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.well }, style]}>
      <Icon name={ICONS[media.type]} size={34} />
      {source && (
        <Image
          source={source}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit={isSignature ? 'contain' : 'cover'}
          style={[StyleSheet.absoluteFill, isSignature && styles.paper]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  paper: { backgroundColor: mediaColors.paper },
});
