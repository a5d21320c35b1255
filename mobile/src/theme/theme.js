const sharedColors = {
  accent: '#FFCC00',
  onAccent: '#000000',
  onTeamColor: '#FFFFFF',
  crestBorder: 'rgba(255, 255, 255, 0.35)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const lightColors = {
  ...sharedColors,
  accentText: '#7A6200',
  accentTint: '#FFF9D6',
  accentBorder: '#F5E08A',
  chartLine: '#D9A900',
  background: '#FFFFFF',
  surface: '#FFFFFF',
  heroSurface: '#FFFDF2',
  inset: '#F5F7FA',
  text: '#111111',
  textSecondary: '#5F6368',
  border: '#E5E7EB',
  neutral: '#D5D9DF',
  avatar: '#E9ECF0',
  error: '#C62828',
};

export const darkColors = {
  ...sharedColors,
  accentText: '#FFCC00',
  accentTint: 'rgba(255, 204, 0, 0.12)',
  accentBorder: 'rgba(255, 204, 0, 0.3)',
  chartLine: '#FFCC00',
  background: '#000000',
  surface: '#161616',
  heroSurface: '#110E00',
  inset: '#1A1A1A',
  text: '#FFFFFF',
  textSecondary: '#A0AAB5',
  border: 'rgba(255, 255, 255, 0.15)',
  neutral: '#3A4049',
  avatar: '#2B313A',
  error: '#FF6B60',
};

// The ticket has one palette in both themes.
export const ticketColors = {
  backdrop: '#000000',
  body: '#15181E',
  header: '#1F232B',
  accent: sharedColors.accent,
  text: '#FFFFFF',
  textSecondary: '#A0AAB5',
  stub: '#F4EFE1',
  stubLabel: '#7A6200',
  stubText: '#111111',
  winStamp: '#C62828',
  neutralStamp: '#4A5260',
};

export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24, xxl: 32 };

export const radii = { button: 12, card: 16, hero: 20, pill: 999 };

export const sizes = { touchTarget: 44, control: 50 };

// The font scale limit of text whose container cannot grow, such as a header or a score line.
export const MAX_COMPACT_FONT_SCALE = 1.1;

// Outfit has no Hangul, so it is only for numbers and Latin display text.
export const fonts = {
  regular: 'Pretendard-Regular',
  bold: 'Pretendard-Bold',
  display: 'Outfit-Bold',
  displayMedium: 'Outfit-SemiBold',
};

export const typography = {
  numberLarge: { fontFamily: fonts.display, fontSize: 40, lineHeight: 48 },
  number: { fontFamily: fonts.display, fontSize: 26, lineHeight: 32 },
  numberSmall: { fontFamily: fonts.display, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  captionBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
};
