import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 12;

/** Measures again when the element is replaced meanwhile, as a thumbnail is by its full-size photo. */
export async function getBox(locator: Locator): Promise<Point & { width: number; height: number }> {
  await locator.waitFor();
  return (await locator.boundingBox()) ?? getBox(locator);
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await getBox(locator);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one real touch point along each path. `holdMs` delays the movement, for a long press. */
async function performTouchGesture(page: Page, paths: { from: Point; to: Point }[], holdMs = 0) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function performDrag(page: Page, from: Point, to: Point, holdMs = 0) {
  return performTouchGesture(page, [{ from, to }], holdMs);
}

export function performPinch(page: Page, center: Point, startDistance: number, endDistance: number) {
  const paths = [-0.5, 0.5].map((direction) => ({
    from: { x: center.x, y: center.y + direction * startDistance },
    to: { x: center.x, y: center.y + direction * endDistance },
  }));
  return performTouchGesture(page, paths);
}
