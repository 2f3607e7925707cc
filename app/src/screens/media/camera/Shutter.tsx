import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import type { PressHandler } from '@/hooks/useSinglePress';
import { radius, useTheme } from '@/theme';

interface Props {
  does: 'takePhoto' | 'startRecording' | 'stopRecording';
  isBusy: boolean;
  disabled: boolean;
  onPress: PressHandler;
}

export function Shutter({ does, isBusy, disabled, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = does === 'takePhoto' ? colors.onStage : colors.danger;
  return (
    <Touchable
      aria-label={t(`media.${does}`)}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.onStage }, disabled && styles.disabled]}
    >
      <View style={[styles.core, does === 'stopRecording' && styles.square, { backgroundColor }]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.stage} />}
      </View>
    </Touchable>
  );
}

const round = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
} as const;

const styles = StyleSheet.create({
  ring: { ...round, width: 80, height: 80, borderWidth: 4 },
  core: { ...round, width: 64, height: 64 },
  square: { width: 32, height: 32, borderRadius: 6 },
  disabled: { opacity: 0.4 },
});
