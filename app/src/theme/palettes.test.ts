import { type ColorName, darkTheme, lightTheme } from './palettes';

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0.05);
}

const contrast = (a: string, b: string) =>
  Math.exp(Math.abs(Math.log(luminance(a) / luminance(b))));

const INKS: ColorName[] = ['text', 'muted', 'tint', 'accentText', 'successText', 'dangerText'];
const INKS_BY_GROUND: Partial<Record<ColorName, ColorName[]>> = {
  page: INKS,
  surface: INKS,
  highlight: INKS,
  readOnly: ['readOnlyText', 'muted'],
  well: ['tint', 'text'],
  primary: ['onPrimary'],
  dangerStrong: ['onPrimary'],
  accent: ['onAccent'],
  brandDeep: ['onBrand', 'onBrandMuted', 'onBrandAccent'],
};

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text in the %s theme has a contrast of 4.5 to 1', (_, { colors, tones }) => {
  const pairs = Object.entries(INKS_BY_GROUND)
    .flatMap(([ground, inks]) =>
      inks.map((ink) => ({ fill: colors[ground as ColorName], text: colors[ink] })),
    )
    .concat(Object.values(tones));
  expect(pairs.filter(({ fill, text }) => contrast(fill, text) < 4.5)).toEqual([]);
});
