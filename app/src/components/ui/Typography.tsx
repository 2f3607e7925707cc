import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, typeScale, useTheme } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centered?: boolean;
}

export function Typography({ variant = 'body', color = 'text', centered, style, ...text }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[styles[variant], { color: colors[color] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  centered: { textAlign: 'center' },
});
