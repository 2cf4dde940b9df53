export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
};

export const radii = { tag: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;

/** Distance that the tab bar's raised center action extends over a tab's content. */
export const TAB_BAR_OVERHANG = 24;

/** Upper bound on the system text scale. */
export const MAX_FONT_SCALE = 2;

const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: regular, fontSize: 11, lineHeight: 14 },
  tinyStrong: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
};
