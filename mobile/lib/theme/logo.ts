/** The two halves of the drop, in a 100 × 100 view box. The app icon and the splash image are rendered from them. */
export const LOGO_PATHS = {
  leftHalf: 'M48.8 18C41 29 26 43.5 26 58a22.8 23 0 0 0 22.8 23Z',
  rightHalf: 'M51.2 18C59 29 74 43.5 74 58a22.8 23 0 0 1-22.8 23Z',
};
