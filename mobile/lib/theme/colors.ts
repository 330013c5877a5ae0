const TINT_OPACITY = 0.14;

/** Colours that are the same in both themes. */
export const fixedColors = {
  onPrimary: '#FFFFFF',
  /** Labels and controls that are drawn over a photo. */
  photoScrim: '#0A0B1CC7',
  onPhoto: '#FFFFFF',
  warningOnPhoto: '#F2B84B',
  dangerOnPhoto: '#FF8196',
  photoBackground: '#000000',
  logoViolet: '#8B6CFF',
  logoGold: '#E8C97A',
  logoBackground: '#1F2145',
};

export const darkColors = {
  ...fixedColors,
  background: '#0A0B1C',
  headerGradient: '#2A2066',
  surface: '#151732',
  inputBackground: '#1F2145',
  workingHours: '#111229',
  offHours: '#080916',
  border: '#FFFFFF14',
  backdrop: '#03040AB3',
  shadow: '#00000073',
  text: '#F6F5FB',
  secondaryText: '#B0B1CE',
  mutedText: '#8E90B2',
  primary: '#6F4FF2',
  link: '#B3A1FF',
  accent: '#E8C97A',
  success: '#4FD69A',
  warning: '#F2B84B',
  danger: '#FF8196',
  info: '#6CC0FF',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  ...fixedColors,
  background: '#F7F5FB',
  headerGradient: '#E4DCFF',
  surface: '#FFFFFF',
  inputBackground: '#EEEBF8',
  workingHours: '#FCFBFE',
  offHours: '#ECEAF3',
  border: '#17193817',
  backdrop: '#17193873',
  shadow: '#17193838',
  text: '#171938',
  secondaryText: '#4F5173',
  mutedText: '#5E6083',
  primary: '#6544EA',
  link: '#5A39DD',
  accent: '#7A5B08',
  success: '#0B6E45',
  warning: '#855400',
  danger: '#B3223F',
  info: '#145FA6',
};

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** `color` is "#RRGGBB". */
export function applyOpacity(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}

/** The opaque result of drawing `color` at `opacity` over `backgroundColor`. Both are "#RRGGBB". */
export function blendColors(color: string, backgroundColor: string, opacity = TINT_OPACITY): string {
  const channels = [1, 3, 5].map((offset) => {
    const foreground = parseInt(color.slice(offset, offset + 2), 16);
    const background = parseInt(backgroundColor.slice(offset, offset + 2), 16);
    return formatChannel(foreground * opacity + background * (1 - opacity));
  });
  return `#${channels.join('')}`;
}
