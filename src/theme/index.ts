import type { TextStyle } from 'react-native';

export const colors = {
  background: '#111214',
  surface: '#1C1E22',
  surfaceRaised: '#282B31',
  border: '#363A42',
  text: '#F5F6F8',
  textMuted: '#A3A9B5',
  /** For fills. Lines and text use `accentLight`. */
  accent: '#2266CC',
  accentLight: '#6AA8FF',
  accentSurface: '#17263D',
  success: '#3DD68C',
  successSurface: '#173023',
  warning: '#FFB84D',
  warningSurface: '#3A2B13',
  error: '#FF6B6B',
  errorSurface: '#3A1B1D',
  /** The heatmap's cells. It differs from every dart's colour. */
  heat: '#F2762E',
  /** Behind text that is drawn over video. */
  scrim: 'rgba(17, 18, 20, 0.86)',
} as const;

export type ColorName = keyof typeof colors;

/** Darts 1, 2 and 3. Always shown together with the dart's number. */
export const DART_COLORS = ['#6AA8FF', '#FFB84D', '#F283C4'] as const;

/** Rounds A and B in Compare. They differ from the dart colours, and are always shown with their letter. */
export const ROUND_COLORS = ['#4FE0D0', '#FF9466'] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 8, card: 12, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Content wider than this, on a tablet or in landscape, is centred. */
export const MAX_CONTENT_WIDTH = 640;

/** Each name is both the PostScript name and the file name in assets/fonts. */
export const fonts = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  condensed: 'BarlowCondensed-Bold',
} as const;

export const typography = {
  counter: { fontFamily: fonts.condensed, fontSize: 148, lineHeight: 160 },
  score: { fontFamily: fonts.condensed, fontSize: 92, lineHeight: 100 },
  display: { fontFamily: fonts.condensed, fontSize: 58, lineHeight: 64 },
  title: { fontFamily: fonts.condensed, fontSize: 34, lineHeight: 40 },
  numeralLarge: { fontFamily: fonts.condensed, fontSize: 30, lineHeight: 36 },
  numeral: { fontFamily: fonts.condensed, fontSize: 22, lineHeight: 28 },
  headline: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 27 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
