import type { Locator, Page } from '@playwright/test';
import { getButton } from './appActions';
import { getBox, getCenter, performDrag } from './touchGestures';

const LONG_PRESS_MS = 900;

/** A block's accessible name starts with "<client>, <time range>, <procedures>, <status>". */
export function getBlock(page: Page, nameStart: string) {
  return page.getByRole('button', { name: new RegExp(`^${nameStart}`) });
}

export function getSlot(page: Page, time: string) {
  return getButton(page, `Book ${time}`);
}

export function getDay(page: Page, date: string) {
  return page.getByRole('radiogroup', { name: 'Days of the week' }).getByRole('radio', { name: date });
}

/** The vertical distance between the top edges of two elements. */
export async function measureTopDistance(locator: Locator, otherLocator: Locator) {
  return Math.abs((await getBox(locator)).y - (await getBox(otherLocator)).y);
}

/** Long-presses `block` and drags it until it starts at `slot`. */
export async function dragBlockToSlot(page: Page, block: Locator, slot: Locator) {
  const from = await getCenter(block);
  const y = from.y + (await getBox(slot)).y - (await getBox(block)).y;
  await performDrag(page, from, { x: (await getCenter(slot)).x, y }, LONG_PRESS_MS);
}

export function swipeToNextPage(page: Page) {
  return performDrag(page, { x: 340, y: 600 }, { x: 80, y: 600 });
}

/** A 12-hour clock and Sunday-first weeks. expo-localization reads both from options that Chromium leaves out. */
export function emulateAmericanCalendar(page: Page) {
  return page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), hourCycle: 'h12', weekInfo: { firstDay: 1 } };
    };
  });
}
