import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { buildApiRecord } from '../support/apiRecords';
import { getButton } from '../support/appActions';
import { getBox, getCenter, performDrag, performPinch } from '../support/touchGestures';
import { createSolidImage, openClientCard, pushVisitWithPhotos } from '../support/visitActions';
import { expect, test } from './fixtures';

const COLOR_NAMES: Record<string, string> = { '100': 'red', '010': 'lime', '001': 'blue', '000': 'black' };
const BEFORE_NAME = 'Before photo, Cheeks, 1 Mar 2027';
const AFTER_NAME = 'After photo, Cheeks, 31 Mar 2027';

async function readColor(image: Buffer | string, { x, y }: { x: number; y: number }) {
  const region = { left: Math.round(x), top: Math.round(y), width: 1, height: 1 };
  const pixel = await sharp(image).extract(region).removeAlpha().raw().toBuffer();
  return COLOR_NAMES[[...pixel].map((channel) => Math.round(channel / 25.5) / 10).join('')];
}

function getImage(page: Page, name: string) {
  return page.getByRole('img', { name, exact: true });
}

function listPairHeights(page: Page) {
  const images = getImage(page, BEFORE_NAME).or(getImage(page, AFTER_NAME));
  return images.evaluateAll((elements: HTMLImageElement[]) => elements.map((image) => image.naturalHeight));
}

/** Waits until the full sizes have replaced the thumbnails. */
async function openComparison(page: Page) {
  await getButton(page, 'Compare photos').tap();
  await expect.poll(() => listPairHeights(page)).toEqual([800, 800]);
}

test.beforeEach(async ({ page, account, openApp }, testInfo) => {
  const client = buildApiRecord('client');
  await account.pushRecords([client]);
  const visits = [
    { day: 1, kind: 'before', color: 'red' },
    { day: 15, kind: 'after', color: 'lime' },
    { day: 31, kind: 'after', color: 'blue' },
  ] as const;
  for (const { day, kind, color } of visits) {
    const filePath = testInfo.outputPath(`${color}.jpg`);
    await createSolidImage(color).toFile(filePath);
    const date = new Date(2027, 2, day, 10).toISOString();
    await pushVisitWithPhotos(account, { clientId: client.id, date }, [{ kind, zone: 'Cheeks', filePath }]);
  }
  await openApp();
  await openClientCard(page);
});

test(
  'the default pair is 30 days apart, and the slider reveals each photo',
  { tag: '@acceptance-05' },
  async ({ page }) => {
    await openComparison(page);
    await expect(page.getByText('30 days')).toBeVisible();
    const center = await getCenter(getImage(page, AFTER_NAME));

    async function readBothSides() {
      const screenshot = await page.screenshot();
      return Promise.all([-80, 80].map((offset) => readColor(screenshot, { ...center, x: center.x + offset })));
    }
    async function dragDivider(x: number) {
      const handle = await getCenter(page.getByRole('slider'));
      await performDrag(page, handle, { ...handle, x });
    }

    await expect.poll(readBothSides).toEqual(['red', 'blue']);
    await dragDivider(center.x + 150);
    await expect.poll(readBothSides).toEqual(['red', 'red']);
    await dragDivider(center.x - 150);
    await expect.poll(readBothSides).toEqual(['blue', 'blue']);
  },
);

test('a pinch and a drag on one photo move both alike', async ({ page }) => {
  await openComparison(page);
  await page.getByRole('radio', { name: 'Side by side' }).tap();
  const beforeImage = getImage(page, BEFORE_NAME);
  const afterImage = getImage(page, AFTER_NAME);
  const initialAfterBox = await getBox(afterImage);
  const frameDistance = initialAfterBox.x - (await getBox(beforeImage)).x;
  const center = await getCenter(beforeImage);

  await performPinch(page, center, 50, 270);
  await getButton(page, 'Zoom out').waitFor();
  const zoomedAfterBox = await getBox(afterImage);
  await performDrag(page, center, { ...center, x: center.x - 70 });

  expect(zoomedAfterBox.width).toBeGreaterThan(1.5 * initialAfterBox.width);
  await expect(async () => {
    const [beforeBox, afterBox] = [await getBox(beforeImage), await getBox(afterImage)];
    expect(afterBox.x).toBeLessThan(zoomedAfterBox.x - 30);
    expect(afterBox.x - beforeBox.x).toBeCloseTo(frameDistance);
    expect(afterBox.width).toBeCloseTo(beforeBox.width);
  }).toPass({ timeout: 15_000 });
});

test('while zoomed, only a drag on the divider moves it', async ({ page }) => {
  await openComparison(page);
  const slider = page.getByRole('slider');
  const center = await getCenter(getImage(page, AFTER_NAME));
  await performPinch(page, center, 50, 200);
  await getButton(page, 'Zoom out').waitFor();

  await performDrag(page, { ...center, x: center.x - 120 }, center);
  await expect(slider).toHaveAttribute('aria-valuenow', '50');

  const handle = await getCenter(slider);
  await performDrag(page, handle, { ...handle, x: handle.x + 130 });
  await expect(slider).toHaveAttribute('aria-valuenow', /^8\d$/);
});

test('the shared image has each eye bar where it was placed, and no metadata', async ({ page }) => {
  await openComparison(page);
  await getButton(page, 'Share comparison').tap();
  const preview = page.getByRole('group', { name: 'Image to share' });
  const beforeBar = getImage(page, 'Eye bar on the before photo');
  const initialCenter = await getCenter(beforeBar);
  await performDrag(page, initialCenter, { ...initialCenter, y: initialCenter.y + 70 });

  await getButton(page, 'Share image').tap();
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Yes, agreed').tap();
  const download = await downloadEvent;

  const filePath = await download.path();
  const origin = await getBox(preview);
  const points = [
    initialCenter,
    await getCenter(beforeBar),
    await getCenter(getImage(page, 'Eye bar on the after photo')),
  ];
  const colors = await Promise.all(points.map(({ x, y }) => readColor(filePath, { x: x - origin.x, y: y - origin.y })));
  expect(colors).toEqual(['red', 'black', 'black']);
  expect((await sharp(filePath).metadata()).exif).toBeUndefined();
  expect(download.suggestedFilename()).toBe('before-after.jpg');
  await expect(preview).toHaveText(['Before', '1 Mar 2027', '30 days', 'After', '31 Mar 2027'].join(''));
});

test('a swipe in the viewer shows the neighbouring photo', async ({ page }) => {
  await getButton(page, AFTER_NAME).tap();
  await page.getByRole('heading', { name: 'Photo 3 of 3' }).waitFor();
  // The thumbnail is shown until the full-size photo replaces it.
  await expect
    .poll(() => getImage(page, AFTER_NAME).evaluateAll((images) => images.map((image) => image.naturalHeight)))
    .toEqual([800]);
  const center = await getCenter(getImage(page, AFTER_NAME));

  await performDrag(page, { ...center, x: 50 }, { ...center, x: 340 });

  await expect(page.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();
  await expect.poll(async () => readColor(await page.screenshot(), center)).toBe('lime');
});

test('photos that were shown stay available without the server', async ({ page }) => {
  await openComparison(page);

  await page.route('**/photos/*', (route) => route.abort());
  await page.reload();
  await openClientCard(page);
  await getButton(page, 'Compare photos').tap();

  await expect.poll(() => listPairHeights(page)).toEqual([800, 800]);
});
