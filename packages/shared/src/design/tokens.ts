/** White is the accent. The last four colours carry meaning and never decorate. */
export const colors = {
  page: '#0a0a0a',
  card: '#141414',
  raised: '#1c1c1c',
  line: '#262626',
  edge: '#333333',
  primary: '#fafafa',
  secondary: '#a3a3a3',
  muted: '#8f8f8f',
  good: '#22c55e',
  warning: '#fbbf24',
  danger: '#f87171',
  limit: '#52d9ff',
} as const;

/** One family a weight: Android cannot pick a weight from fonts that are loaded at run time. */
export const fonts = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  bold: 'Geist_700Bold',
} as const;

export const typeScale = {
  display: { size: 80, lineHeight: 84 },
  title: { size: 32, lineHeight: 38 },
  heading: { size: 24, lineHeight: 30 },
  subheading: { size: 20, lineHeight: 26 },
  strong: { size: 17, lineHeight: 22 },
  body: { size: 16, lineHeight: 22 },
  small: { size: 14, lineHeight: 20 },
  caption: { size: 12, lineHeight: 16 },
} as const;

export const radii = { xs: 5, sm: 7, md: 10, lg: 14, sheet: 20, full: 999 } as const;

export type Space = 0 | 4 | 8 | 12 | 16 | 20 | 24 | 32 | 48;

export const gutter = 20;
export const touchTarget = 44;
