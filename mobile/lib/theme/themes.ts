import { applyOpacity, blendColors, darkColors, lightColors, type ColorName, type Colors } from './colors';

type ThemeName = 'dark' | 'light';

export interface Theme {
  name: ThemeName;
  colors: Colors;
  /** Values for `boxShadow`. */
  shadows: { primary: string; raised: string };
  /** The colour at `opacity` (default 14%) over the surface colour. `mutedText` lacks contrast on it. */
  getTint(colorName: ColorName, opacity?: number): string;
}

function createTheme(name: ThemeName, colors: Colors): Theme {
  return {
    name,
    colors,
    shadows: { primary: `0px 8px 20px ${applyOpacity(colors.primary, 0.32)}`, raised: `0px 8px 24px ${colors.shadow}` },
    getTint: (colorName, opacity) => blendColors(colors[colorName], colors.surface, opacity),
  };
}

export const THEMES: Record<ThemeName, Theme> = {
  dark: createTheme('dark', darkColors),
  light: createTheme('light', lightColors),
};
