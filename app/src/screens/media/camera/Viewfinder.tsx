import { useIsFocused } from '@react-navigation/native';
import { CameraView, type CameraViewProps } from 'expo-camera';
import { type PropsWithChildren, type Ref, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PermissionNotice } from '@/components/media/PermissionNotice';
import { Notice } from '@/components/ui/Notice';
import { useMediaPermission } from '@/hooks/useMediaPermission';
import { spacing } from '@/theme';

/** Two minutes come to about 60 MB. */
const VIDEO_BITS_PER_SECOND = 4_000_000;

interface Props extends Pick<CameraViewProps, 'mode' | 'facing' | 'enableTorch'> {
  ref: Ref<CameraView>;
  onReadyChange: (isReady: boolean) => void;
}

function LiveCamera({ onReadyChange, ...camera }: Props) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => () => onReadyChange(false), [onReadyChange]);

  if (hasFailed) return <Notice tone="danger" message={t('media.cameraFailed')} />;
  return (
    <CameraView
      {...camera}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReadyChange(true)}
      onMountError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The live picture, or why there is none. Only the screen in front holds the camera. */
export function Viewfinder({ children, ...props }: PropsWithChildren<Props>) {
  const isFocused = useIsFocused();
  const camera = useMediaPermission('camera');
  const microphone = useMediaPermission('microphone', props.mode === 'video');

  function content() {
    if (camera.state === 'refused') return <PermissionNotice kind="camera" onRetry={camera.ask} />;
    if (microphone.state === 'refused') {
      return <PermissionNotice kind="microphone" onRetry={microphone.ask} />;
    }
    const mayRun = isFocused && camera.state === 'granted' && microphone.state === 'granted';
    // iOS reports that it is ready only once, so each mode gets a camera of its own.
    return mayRun && <LiveCamera key={props.mode} {...props} />;
  }

  return (
    <View style={styles.window}>
      {content()}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'center', padding: spacing.gutter, overflow: 'hidden' },
});
