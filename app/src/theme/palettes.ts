import type { Tone } from '@pindocket/contract';

/** The same in light and dark: the mark, the greeting card, and what lies over a photo or camera. */
const constant = {
  brand: '#26413C',
  brandDeep: '#07553D',
  mark: '#F59E0B',
  onBrand: '#FFFFFF',
  onBrandMuted: '#D7E5E0',
  onBrandAccent: '#FCD34D',
  brandWell: 'rgba(255, 255, 255, 0.12)',
  onPrimary: '#FFFFFF',
  onAccent: '#0F172A',
  /** A destructive button and the unread badge, under `onPrimary` text. */
  dangerStrong: '#B91C1C',
  stage: '#000000',
  onStage: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  /** Other items' pins on a plan, and the user's own position on the map. */
  marker: '#64748B',
  position: '#2563EB',
  positionHalo: 'rgba(37, 99, 235, 0.16)',
};

// `accent`, `success` and `danger` are fills. As text in sunlight only their `…Text` twins will do.
const light = {
  ...constant,
  page: '#F9FAFB',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  outline: '#8492A6',
  chipBorder: '#CBD5E1',
  text: '#0F172A',
  muted: '#5F6F86',
  primary: '#26413C',
  /** Icons and links. */
  tint: '#26413C',
  /** The ground of an icon or an avatar. */
  well: '#E8EFEC',
  /** The ground of an unread or chosen row. */
  highlight: '#F2F6F4',
  readOnly: '#F1F5F9',
  readOnlyText: '#475569',
  accent: '#F59E0B',
  accentText: '#92400E',
  success: '#10B981',
  successText: '#065F46',
  danger: '#EF4444',
  dangerText: '#B91C1C',
};

type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...constant,
  page: '#0B1220',
  surface: '#101826',
  border: '#1E293B',
  outline: '#5B6B82',
  chipBorder: '#334155',
  text: '#E6EEF3',
  muted: '#94A3B8',
  primary: '#285B5B',
  tint: '#1DB184',
  well: '#132B30',
  highlight: '#11212B',
  readOnly: '#1E293B',
  readOnlyText: '#A8B5C7',
  accent: '#FBBF24',
  accentText: '#FBBF24',
  success: '#1DB184',
  successText: '#34D399',
  danger: '#F87171',
  dangerText: '#F87171',
};

export interface Theme {
  dark: boolean;
  colors: Colors;
  tones: Record<Tone, { fill: string; text: string }>;
  /** Values for `boxShadow`. */
  shadows: { card: string; raised: string };
}

export const lightTheme: Theme = {
  dark: false,
  colors: light,
  tones: {
    neutral: { fill: '#E9EEF4', text: '#475569' },
    info: { fill: '#DBEAFE', text: '#1D4ED8' },
    warning: { fill: '#FEF3C7', text: light.accentText },
    danger: { fill: '#FEE2E2', text: light.dangerText },
    success: { fill: '#D1FAE5', text: light.successText },
  },
  shadows: { card: '0 4px 10px rgba(0, 0, 0, 0.06)', raised: '0 6px 16px rgba(0, 0, 0, 0.22)' },
};

export const darkTheme: Theme = {
  dark: true,
  colors: dark,
  tones: {
    neutral: { fill: '#1E293B', text: '#CBD5E1' },
    info: { fill: '#172B4D', text: '#93C5FD' },
    warning: { fill: '#332D1F', text: dark.accentText },
    danger: { fill: '#3A1F29', text: '#FCA5A5' },
    success: { fill: '#10332F', text: dark.successText },
  },
  shadows: { card: '0 4px 10px rgba(0, 0, 0, 0.24)', raised: '0 6px 16px rgba(0, 0, 0, 0.5)' },
};
