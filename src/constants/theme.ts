export const palette = {
  page: '#000000',
  sheet: '#141414',
  card: '#1A1A1A',
  raised: '#2B2B2B',
  control: 'rgba(255, 255, 255, 0.1)',
  track: 'rgba(255, 255, 255, 0.28)',
  /** Keeps white text above a 4.5:1 contrast on a white photo. */
  scrim: 'rgba(0, 0, 0, 0.62)',
  accent: '#E50914',
  /** The accent for text and icons; `accent` is too dark to read on black. */
  highlight: '#FF4D57',
  tint: 'rgba(229, 9, 20, 0.16)',
  primary: '#FFFFFF',
  secondary: '#A3A3A3',
  success: '#34C759',
  warning: '#FFD700',
} as const;

export type PaletteColor = keyof typeof palette;

export const typeScale = {
  display: { fontSize: 38, lineHeight: 46, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export const radii = { badge: 4, card: 8, group: 12, sheet: 16 } as const;

export const durationsMs = { control: 200, sheet: 300, crossFade: 500 } as const;
