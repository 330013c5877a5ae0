export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { small: 10, input: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = { button: 52, input: 48, touchTarget: 44, floatingButton: 56, headerGradient: 260 } as const;

/** The bottom padding that lets a list's last row scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + spacing.xxl;

export const ANIMATION_DURATION_MS = 200;

/** One family per weight: Android ignores `fontWeight` for fonts that are loaded at runtime. */
export const fontFamilies = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.7 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 16 },
  smallBold: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

/** The sizes of the PDF exports that `typography` has no variant for. */
export const printFontSizes = { overline: 9.35, subheading: 13.2 } as const;
