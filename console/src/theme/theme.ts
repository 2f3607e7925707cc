import { type CSSVariablesResolver, type MantineColorsTuple, createTheme } from '@mantine/core';
import type { Tone } from '@pindocket/contract';

const shades = (list: string) => list.split(' ') as unknown as MantineColorsTuple;

export const TONE_COLOURS: Record<Tone, string> = {
  neutral: 'gray',
  info: 'blue',
  warning: 'yellow',
  danger: 'red',
  success: 'green',
};

const closeButtonProps = { 'aria-label': 'Close' };

// The list itself scrolls, which assistive technology understands as part of the input.
const dropdown = {
  defaultProps: { withScrollArea: false },
  styles: { options: { maxHeight: 260, overflowY: 'auto' } },
};

export const theme = createTheme({
  fontFamily: 'Poppins, system-ui, sans-serif',
  fontSizes: { xs: '0.75rem', sm: '0.875rem', md: '0.9375rem', lg: '1.125rem', xl: '1.375rem' },
  headings: {
    fontWeight: '600',
    sizes: {
      h1: { fontSize: '1.75rem' },
      h2: { fontSize: '1.125rem' },
      h3: { fontSize: '0.9375rem' },
    },
  },
  spacing: { xs: '0.5rem', sm: '0.75rem', md: '1rem', lg: '1.25rem', xl: '1.75rem' },
  radius: { xs: '0.25rem', sm: '0.5rem', md: '0.75rem', lg: '1rem', xl: '1.625rem' },
  defaultRadius: 'md',
  shadows: { xs: '0 4px 10px rgb(0 0 0 / 6%)' },
  black: '#0F172A',
  primaryColor: 'pine',
  primaryShade: { light: 8, dark: 7 },
  cursorType: 'pointer',
  respectReducedMotion: true,
  colors: {
    pine: shades('#F1F7F5 #E6EFEC #CFE2DC #1DB184 #1DB184 #179370 #2F6F66 #285B5B #26413C #1B302C'),
    gray: shades('#F9FAFB #F1F5F9 #E2E8F0 #E2E8F0 #8593A8 #64748B #5B6B82 #475569 #1E293B #334155'),
    dark: shades('#E6EEF3 #CBD5E1 #94A3B8 #7C8CA3 #263449 #1E293B #162032 #101826 #0B1220 #070C16'),
    red: shades('#FEF2F2 #FEE2E2 #FECACA #FCA5A5 #F87171 #EF4444 #DC2626 #B91C1C #B91C1C #991B1B'),
    yellow: shades(
      '#FEF3C7 #FEF3C7 #FDE68A #FCD34D #FBBF24 #F59E0B #D97706 #B45309 #92400E #92400E',
    ),
    green: shades(
      '#D1FAE5 #D1FAE5 #A7F3D0 #6EE7B7 #1DB184 #10B981 #059669 #047857 #065F46 #065F46',
    ),
    blue: shades('#DBEAFE #DBEAFE #BFDBFE #93C5FD #60A5FA #3B82F6 #2563EB #1D4ED8 #1E40AF #1E40AF'),
  },
  components: {
    ActionIcon: { defaultProps: { variant: 'subtle', color: 'gray', size: 'input-sm' } },
    Autocomplete: dropdown,
    Badge: { defaultProps: { variant: 'light' } },
    Checkbox: { defaultProps: { radius: 'xs' } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'description', 'error'] },
    },
    Menu: { defaultProps: { position: 'bottom-end', shadow: 'md' } },
    Modal: { defaultProps: { radius: 'xl', padding: 'xl', closeButtonProps } },
    MultiSelect: dropdown,
    Notification: { defaultProps: { withBorder: true, closeButtonProps } },
    Select: dropdown,
    Table: { defaultProps: { verticalSpacing: 'sm', horizontalSpacing: 'md' } },
  },
});

export const colourVariables: CSSVariablesResolver = () => ({
  variables: { '--brand-gradient': 'linear-gradient(135deg, #26413C, #064E3B)' },
  light: {
    '--page': '#F9FAFB',
    '--line': '#E2E8F0',
    '--field-line': '#8593A8',
    '--mantine-color-error': '#B91C1C',
  },
  dark: {
    '--page': '#0B1220',
    '--line': '#1E293B',
    '--field-line': '#5B6B82',
    '--mantine-color-error': '#F87171',
    '--mantine-color-pine-light': '#14333A',
    '--mantine-color-pine-light-hover': '#184045',
    '--mantine-color-pine-light-color': '#6EE7B7',
    '--mantine-color-red-light': '#3B1C26',
  },
});
