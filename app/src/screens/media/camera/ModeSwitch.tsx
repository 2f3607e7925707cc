import type { CameraMode } from 'expo-camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';

const MODES = [
  ['picture', 'media.types.photo'],
  ['video', 'media.types.video'],
] as const;

interface Props {
  mode: CameraMode;
  disabled: boolean;
  onChange: (mode: CameraMode) => void;
}

export function ModeSwitch({ mode, disabled, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('media.camera')} style={styles.group}>
      {MODES.map(([each, label]) => (
        <Touchable
          key={each}
          role="radio"
          aria-checked={each === mode}
          disabled={disabled}
          onPress={() => onChange(each)}
          style={[styles.mode, each === mode && { backgroundColor: colors.brandWell }]}
        >
          <Typography variant="strong" color={each === mode ? 'onBrandAccent' : 'onStage'}>
            {t(label)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  mode: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
  },
});
