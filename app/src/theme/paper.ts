import { DefaultTheme, type MD3Theme, configureFonts } from 'react-native-paper';
import { fonts } from './base';
import type { Theme } from './palettes';

// Each Poppins weight is a family of its own, so a weight on top would be drawn twice as heavy.
const paperFonts = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
});

/** Importing `MD3DarkTheme` would bring all of Paper into a release, past its Babel plugin. */
export function toPaperTheme({ dark, colors }: Theme): MD3Theme {
  const { surface } = colors;
  return {
    ...DefaultTheme,
    dark,
    fonts: paperFonts,
    colors: {
      ...DefaultTheme.colors,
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
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.muted,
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
