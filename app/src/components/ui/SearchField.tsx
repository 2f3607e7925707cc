import { LIMITS } from '@pindocket/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET, fonts, radius, spacing, typeScale, useTheme } from '@/theme';
import type { FieldAction } from './fieldParts';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props extends Omit<TextInputProps, 'style'> {
  /** The placeholder, and what a screen reader says. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  action?: FieldAction;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, action, style, ...input }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.readOnly, borderColor: isFocused ? colors.tint : colors.border },
        style,
      ]}
    >
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.readOnlyText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchLength}
        maxFontSizeMultiplier={1.5}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...input}
        style={[styles.input, { color: colors.text }]}
      />
      <View style={styles.lens}>
        <Icon name="search-outline" size={20} color="readOnlyText" />
      </View>
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
      {action && <IconButton {...action} color="tint" size={22} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.field },
  lens: { position: 'absolute', start: spacing.md, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingStart: 40,
    paddingVertical: 0,
    // The box shows the focus, around its buttons too.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
});
