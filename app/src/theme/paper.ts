import { MD3DarkTheme, MD3LightTheme, type MD3Theme, configureFonts } from 'react-native-paper';
import { fonts } from './base';
import type { Theme } from './palettes';

// Each Poppins weight is a family of its own, so a weight on top would be drawn twice as heavy.
const paperFonts = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export function toPaperTheme({ dark, colors }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const { surface } = colors;
  return {
    ...base,
    fonts: paperFonts,
    colors: {
      ...base.colors,
      primary: colors.tint,
      onPrimary: surface,
      primaryContainer: colors.well,
      onPrimaryContainer: colors.text,
      secondaryContainer: colors.well,
      onSecondaryContainer: colors.text,
      background: surface,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.readOnly,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.dangerText,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
