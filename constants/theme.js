const sharedColors = {
  accent: '#FFDE1A',
  accentSurface: '#FFF3B0',
  onAccent: '#16432C',
  headerText: '#FFFFFF',
  headerTextSecondary: '#B9D3C2',
  headerSuccess: '#8FF0B8',
  headerDanger: '#FFB9C5',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...sharedColors,
  background: '#F5F7F4',
  surface: '#FFFFFF',
  textPrimary: '#12201A',
  textSecondary: '#5A675F',
  border: '#E1E7E1',
  progressTrack: '#E9EEE9',
  headerBackground: '#16432C',
  headerSurface: '#24543B',
  primary: '#1B7A45',
  onPrimary: '#FFFFFF',
  success: '#1B7A45',
  successBackground: '#E5F9E0',
  danger: '#B4233C',
  dangerBackground: '#FFE5EC',
  warning: '#8A5A00',
  warningBackground: '#FFF4D6',
  info: '#2F55B5',
  infoBackground: '#E4ECFF',
  spendSeries: '#6C5CE7',
  spendBackground: '#F4EAFF',
  revenueSeries: '#00875F',
  scrim: 'rgba(13, 20, 16, 0.5)',
};

export const DARK_COLORS = {
  ...sharedColors,
  background: '#0D1410',
  surface: '#17211B',
  textPrimary: '#EEF4EF',
  textSecondary: '#9DB0A4',
  border: '#27352C',
  progressTrack: '#27352C',
  headerBackground: '#12301F',
  headerSurface: '#1E442E',
  primary: '#5FD394',
  onPrimary: '#0D1410',
  success: '#5FD394',
  successBackground: '#1D3324',
  danger: '#FF93A6',
  dangerBackground: '#3A1F27',
  warning: '#F2C45A',
  warningBackground: '#372F17',
  info: '#A9BFFF',
  infoBackground: '#1E2940',
  spendSeries: '#A99DFF',
  spendBackground: '#2C2340',
  revenueSeries: '#5FD394',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Foreground and background colour tokens for each `tone` prop value. */
export const TONES = {
  success: { color: 'success', backgroundColor: 'successBackground' },
  danger: { color: 'danger', backgroundColor: 'dangerBackground' },
  warning: { color: 'warning', backgroundColor: 'warningBackground' },
  info: { color: 'info', backgroundColor: 'infoBackground' },
  spend: { color: 'spendSeries', backgroundColor: 'spendBackground' },
  neutral: { color: 'textSecondary', backgroundColor: 'progressTrack' },
};

/** Each value has a contrast ratio of at least 3:1 on both themes' surface colour. */
export const CHANNEL_COLORS = [
  { value: '#3B6FE0', label: 'Blue' },
  { value: '#D9730D', label: 'Orange' },
  { value: '#0F9170', label: 'Green' },
  { value: '#BC4BA5', label: 'Magenta' },
  { value: '#1490B0', label: 'Teal' },
  { value: '#DC4A4A', label: 'Red' },
  { value: '#A68409', label: 'Gold' },
  { value: '#74808F', label: 'Slate' },
];

// One family per weight: Android uses the system font when fontWeight is set on a custom font.
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  heading: 'Poppins_700Bold',
};

const TABULAR_FIGURES = ['tabular-nums'];

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.heading, fontSize: 40, lineHeight: 52 },
  title: { fontFamily: FONTS.heading, fontSize: 24, lineHeight: 32 },
  section: { fontFamily: FONTS.heading, fontSize: 17, lineHeight: 24 },
  figureLarge: { fontFamily: FONTS.heading, fontSize: 28, lineHeight: 36 },
  figure: { fontFamily: FONTS.heading, fontSize: 20, lineHeight: 28 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  number: {
    fontFamily: FONTS.semibold,
    fontSize: 15,
    lineHeight: 21,
    fontVariant: TABULAR_FIGURES,
  },
  numberSmall: {
    fontFamily: FONTS.medium,
    fontSize: 13,
    lineHeight: 18,
    fontVariant: TABULAR_FIGURES,
  },
};

export const MAX_FONT_SCALE = 1.5;
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { icon: 12, tile: 16, card: 20, sheet: 28, pill: 999 };
export const SIZES = { touchTarget: 44, control: 52, floatingButton: 56, tabBar: 56 };
export const SHADOWS = {
  card: '0 2px 8px rgba(18, 32, 26, 0.06)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.25)',
};

/** color is a key of colors, or a channel's hex colour. */
export function resolveColor(colors, color) {
  return colors[color] ?? color;
}
