// Composes the pictures in docs/images from the output of `npm run screenshots`.
import path from 'node:path';
import sharp from 'sharp';
import { exitWithError, ROOT_DIRECTORY } from './environment';

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const COLUMN_WIDTH = SCREEN_WIDTH + 16;

const SCREENSHOTS_BY_IMAGE_NAME = {
  overview: ['dark/calendar-day', 'dark/client-card', 'dark/report-editor', 'dark/comparison-slider', 'light/finance'],
  calendar: ['dark/calendar-week', 'dark/appointment-editor', 'dark/appointment-scheduled', 'dark/working-hours'],
  clients: ['light/clients', 'light/clients-due-back', 'light/client-card', 'light/client-gallery'],
  visits: ['dark/report-editor-warning', 'dark/framing-camera', 'dark/comparison-slider', 'dark/comparison-share'],
  library: ['dark/library-procedures', 'dark/procedure-editor', 'dark/product-editor', 'dark/batch-clients'],
  finance: ['light/finance', 'light/finance-transactions', 'light/transaction-editor', 'light/finance-export'],
  'import-export': ['dark/import', 'dark/import-columns', 'dark/import-review', 'dark/export'],
  settings: ['dark/sign-in-email', 'dark/first-run', 'dark/settings', 'dark/backup-waiting'],
};

const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"><rect width="100%" height="100%" rx="36"/></svg>`,
);

async function renderImage(imageName: string, screenshotNames: string[]): Promise<void> {
  const layers = await Promise.all(
    screenshotNames.map(async (screenshotName, index) => ({
      input: await sharp(path.join(ROOT_DIRECTORY, `screenshots/${SCREEN_WIDTH}-${screenshotName}.png`))
        .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
        .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
        .toBuffer(),
      left: index * COLUMN_WIDTH,
      top: 0,
    })),
  );
  const width = (layers.length - 1) * COLUMN_WIDTH + SCREEN_WIDTH;
  await sharp({ create: { width, height: SCREEN_HEIGHT, channels: 4, background: 'transparent' } })
    .composite(layers)
    .webp({ quality: 90 })
    .toFile(path.join(ROOT_DIRECTORY, `docs/images/${imageName}.webp`));
}

Promise.all(
  Object.entries(SCREENSHOTS_BY_IMAGE_NAME).map(([imageName, screenshotNames]) =>
    renderImage(imageName, screenshotNames),
  ),
).catch(exitWithError);
