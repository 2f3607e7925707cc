export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 28, xxl: 36 } as const;

export const radius = { field: 12, button: 14, card: 16, sheet: 26, round: 999 } as const;

/** The least width and height of anything that is tapped, for a gloved hand. */
export const TOUCH_TARGET = 48;
export const FIELD_HEIGHT = 56;

export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
} as const;

export const typeScale = {
  display: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 19 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 16 },
} as const;
