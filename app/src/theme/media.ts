/** These are burnt into pictures that others will see, so they are the same in light and dark. */
export const mediaColors = {
  red: '#F01E1E',
  yellow: '#FFDD00',
  paper: '#FFFFFF',
  ink: '#0F172A',
  guide: '#64748B',
} as const;
