import { useNavigation } from '@react-navigation/native';
import { type ReactNode, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, spacing, useTheme } from '@/theme';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

const ONE_LINE = { centered: true, numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

export interface TopBarProps {
  title: string;
  /** Names the item that a screen belongs to. */
  subtitle?: string;
  /** `false` on a tab. A function replaces going back. */
  back?: boolean | (() => void);
  /** `IconButton`s at the far end. */
  actions?: ReactNode;
}

export const TopBar = memo(function TopBar({ title, subtitle, back = true, actions }: TopBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View
      style={[styles.bar, { backgroundColor: colors.surface, borderBottomColor: colors.border }]}
    >
      <View style={styles.side}>
        {back && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={back === true ? () => navigation.goBack() : back}
          />
        )}
      </View>
      <View style={styles.titles}>
        <Typography role="heading" variant="heading" {...ONE_LINE}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="muted" {...ONE_LINE}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <View style={[styles.side, styles.end]}>{actions}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: TOUCH_TARGET, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1, paddingVertical: spacing.xs },
});
