// Renders the app icon and the splash image in mobile/assets from the logo's paths.
import path from 'node:path';
import sharp from 'sharp';
import { darkColors } from '../../mobile/lib/theme/colors';
import { LOGO_PATHS } from '../../mobile/lib/theme/logo';
import { exitWithError, ROOT_DIRECTORY } from './environment';

const LOGO = `<path d="${LOGO_PATHS.leftHalf}" fill="${darkColors.logoViolet}"/>
  <path d="${LOGO_PATHS.rightHalf}" fill="${darkColors.logoGold}"/>`;

const BACKGROUND = `<linearGradient id="gradient" x2="0" y2="1">
    <stop stop-color="${darkColors.headerGradient}"/><stop offset="1" stop-color="${darkColors.background}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#gradient)"/>`;

function renderSvg(content: string, viewBox = '0 0 100 100'): ReturnType<typeof sharp> {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${content}</svg>`,
    ),
  );
}

const assetDirectory = path.join(ROOT_DIRECTORY, 'mobile/assets');
Promise.all([
  // The App Store rejects an icon that has an alpha channel.
  renderSvg(BACKGROUND + LOGO)
    .removeAlpha()
    .toFile(path.join(assetDirectory, 'icon.png')),
  // Android masks an adaptive icon to its central two thirds.
  renderSvg(LOGO, '-20 -20 140 140').toFile(path.join(assetDirectory, 'adaptive-icon.png')),
  renderSvg(LOGO).toFile(path.join(assetDirectory, 'splash-icon.png')),
]).catch(exitWithError);
