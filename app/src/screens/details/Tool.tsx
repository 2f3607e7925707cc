import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { PressHandler } from '@/hooks/useSinglePress';
import { TOUCH_TARGET } from '@/theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: PressHandler;
}

export function Tool({ icon, label, onPress }: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tool}>
      <Icon name={icon} />
      <Typography variant="caption" color="tint" maxFontSizeMultiplier={1.2}>
        {label}
      </Typography>
    </Touchable>
  );
}

/** In a field of many lines Return makes a new one, and iOS has no key that closes its keyboard. */
export function ToolsOrHideKeyboard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  if (!isTyping) return children;
  return (
    <Tool
      icon="chevron-down"
      label={t('details.toolbar.hideKeyboard')}
      onPress={() => Keyboard.dismiss()}
    />
  );
}

const styles = StyleSheet.create({
  tool: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
