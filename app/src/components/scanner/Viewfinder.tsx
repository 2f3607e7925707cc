import { type BarcodeSettings, CameraView } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PermissionNotice } from '@/components/media/PermissionNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useMediaPermission } from '@/hooks/useMediaPermission';
import { spacing, useTheme } from '@/theme';

const READABLE: BarcodeSettings = {
  // prettier-ignore
  barcodeTypes: [
    'qr', 'datamatrix', 'aztec', 'pdf417', 'code128', 'code39', 'code93',
    'ean13', 'ean8', 'upc_a', 'upc_e', 'itf14',
  ],
};

const CORNERS =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

interface Props {
  onSight: (text: string) => void;
}

/** Holds the camera for as long as it is mounted and the app is in front. */
export function Viewfinder({ onSight }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const permission = useMediaPermission('camera');
  const isForeground = useIsForeground();
  const [isTorchOn, setTorchOn] = useState(false);
  const [hasFailed, setFailed] = useState(false);

  if (permission.state === 'refused' || hasFailed) {
    return (
      <View style={styles.explanation}>
        {hasFailed ? (
          <Notice tone="warning" message={t('place.scanner.cameraFailed')} />
        ) : (
          <PermissionNotice kind="camera" onRetry={permission.ask} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.view}>
      {permission.state === 'granted' && isForeground && (
        <CameraView
          testID="scanner-camera"
          style={StyleSheet.absoluteFill}
          enableTorch={isTorchOn}
          barcodeScannerSettings={READABLE}
          // Android's `data` is worded for display, and may leave out part of what the label holds.
          onBarcodeScanned={({ data, raw }) => onSight(raw ?? data)}
          onMountError={() => setFailed(true)}
        />
      )}
      <View aria-hidden style={styles.corners}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%">
          <Path
            d={CORNERS}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <IconButton
        role="switch"
        aria-checked={isTorchOn}
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={t('place.scanner.torch')}
        color={isTorchOn ? 'onAccent' : 'onStage'}
        fill={isTorchOn ? 'accent' : 'scrim'}
        style={styles.torch}
        onPress={() => setTorchOn(!isTorchOn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  corners: { width: '68%', height: '60%' },
  torch: { position: 'absolute', top: spacing.gutter, right: spacing.gutter },
  explanation: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
});
