const SUMMARY_COLORS = {
  onSummary: '#FFFFFF',
  onSummarySecondary: '#B5D3CA',
  summaryField: '#2B534B',
  summaryDanger: '#FFC2BB',
  onJob: '#10231E',
};

export const LIGHT_COLORS = {
  ...SUMMARY_COLORS,
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceMuted: '#EDEAE2',
  border: '#E3DFD5',
  outline: '#A9AEA6',
  text: '#17201D',
  textSecondary: '#5C6661',
  accent: '#0B6B57',
  onAccent: '#FFFFFF',
  accentSurface: '#DFF0E9',
  summarySurface: '#0E3B32',
  warning: '#8A4B00',
  warningSurface: '#FCEBCB',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  toastSurface: '#17201D',
  toastAccent: '#5FD4B3',
  backdrop: 'rgba(15, 20, 19, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SUMMARY_COLORS,
  background: '#0F1413',
  surface: '#1A211F',
  surfaceMuted: '#252E2B',
  border: '#2C3633',
  outline: '#56635E',
  text: '#EEF2F0',
  textSecondary: '#9DA9A4',
  accent: '#5FD4B3',
  onAccent: '#06231C',
  accentSurface: '#16352D',
  summarySurface: '#123F36',
  warning: '#F5C26B',
  warningSurface: '#3A2C10',
  danger: '#FF9C92',
  onDanger: '#3B0906',
  toastSurface: '#323D39',
  toastAccent: '#5FD4B3',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Cycled by candidate index. Text on them uses `onJob`. */
export const JOB_COLORS = ['#6FDDB9', '#FFC56B', '#9DBBFF', '#FF9F8F', '#CDB0FF', '#BFE272'];

export const FONTS = {
  display: 'BricolageGrotesque_700Bold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

/**
 * `maxScale` caps the system text size. Text that is already large, or that is pinned to the screen
 * such as a button or a tab label, grows less than body text.
 */
export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.display, fontSize: 52, lineHeight: 54, maxScale: 1.2 },
  title: { fontFamily: FONTS.display, fontSize: 32, lineHeight: 38, maxScale: 1.3 },
  heading: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28, maxScale: 1.5 },
  barTitle: { fontFamily: FONTS.strong, fontSize: 17, lineHeight: 22, maxScale: 1.3 },
  button: { fontFamily: FONTS.strong, fontSize: 16, lineHeight: 21, maxScale: 1.5 },
  smallButton: { fontFamily: FONTS.strong, fontSize: 14, lineHeight: 19, maxScale: 1.5 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, maxScale: 2 },
  bodyStrong: { fontFamily: FONTS.strong, fontSize: 16, lineHeight: 22, maxScale: 2 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, maxScale: 2 },
  detailStrong: { fontFamily: FONTS.strong, fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16, maxScale: 2 },
  captionStrong: { fontFamily: FONTS.strong, fontSize: 12, lineHeight: 16, maxScale: 2 },
  tag: { fontFamily: FONTS.strong, fontSize: 12, lineHeight: 15, maxScale: 1.2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { card: 20, button: 16, field: 14, sheet: 28, pill: 999 } as const;

/** `touchTarget` meets Android's minimum of 48, and therefore iOS's 44. */
export const SIZES = { button: 52, touchTarget: 48, contentMaxWidth: 640 } as const;

export const MOTION_DURATION_MS = 220;
