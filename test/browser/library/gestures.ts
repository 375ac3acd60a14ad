import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;

/** `startX` and `endX` are offsets in pixels from the centre of the target. */
interface TouchPath {
  startX: number;
  endX: number;
  distanceY?: number;
}

async function dispatchTouches(target: Locator, paths: TouchPath[]) {
  const page = target.page();
  const box = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) =>
    paths.map(({ startX, endX, distanceY = 0 }, id) => ({
      id,
      x: box.x + box.width / 2 + startX + (endX - startX) * progress,
      y: box.y + box.height * 0.4 + distanceY * progress,
    }));

  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Swipes through the centre of `target`. A negative `distance` moves left. */
export const performSwipe = (target: Locator, distance: number) =>
  dispatchTouches(target, [{ startX: -distance / 2, endX: distance / 2 }]);

/** Swipes from the centre of `target`. A negative `distance` moves left. */
export const performSwipeFromCentre = (target: Locator, distance: number) =>
  dispatchTouches(target, [{ startX: 0, endX: distance }]);

export const performDownwardSwipe = (target: Locator, distanceY: number) =>
  dispatchTouches(target, [{ startX: 0, endX: 0, distanceY }]);

/** `startSpan` and `endSpan` are the distances between the two touch points. */
export const performPinch = (target: Locator, startSpan: number, endSpan: number) =>
  dispatchTouches(target, [
    { startX: -startSpan / 2, endX: -endSpan / 2 },
    { startX: startSpan / 2, endX: endSpan / 2 },
  ]);
