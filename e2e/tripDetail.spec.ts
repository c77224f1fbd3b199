import { expect } from '@playwright/test';
import { openApp, pressButton, recordShortTrip } from './support/app';
import { test } from './support/fixtures';

const TOUCH_STEP_COUNT = 10;
const READOUT = /^36\.00 km\/h at \d+:\d\d:\d\d$/;

// Short enough for Trip Detail to scroll, and tall enough to show the chart without scrolling.
test.use({ hasTouch: true, viewport: { width: 390, height: 640 } });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await recordShortTrip(page);
});

/** Drags a finger from the centre of `locator`. A mouse would not scroll the page. */
async function dragFinger(page, locator, { dx = 0, dy = 0 }) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    const fraction = step / TOUCH_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 + dx * fraction, y: y + height / 2 + dy * fraction }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function getPosition(locator) {
  const { x, y } = await locator.boundingBox();
  return { x: Math.round(x), y: Math.round(y) };
}

test('a drag along the chart moves the marker from one end of the route to the other', async ({
  page,
}) => {
  for (const [dx, markerLabel] of [
    [175, 'End of the route'],
    [-175, 'Start of the route'],
  ]) {
    await dragFinger(page, page.getByRole('slider'), { dx });

    const expectedPosition = await getPosition(page.getByLabel(markerLabel));
    await expect
      .poll(() => getPosition(page.getByLabel('Selected point')))
      .toEqual(expectedPosition);
  }
});

test('a tap on the chart shows the values of a point and does not move the chart', async ({
  page,
}) => {
  const chart = page.getByRole('slider');
  const initialPosition = await getPosition(chart);

  await chart.tap();

  await expect(page.getByText(READOUT)).toBeVisible();
  expect(await getPosition(chart)).toEqual(initialPosition);
});

test('a vertical drag on the chart scrolls the page and selects nothing', async ({ page }) => {
  const chart = page.getByRole('slider');
  const { y: initialY } = await getPosition(chart);

  await dragFinger(page, chart, { dx: 10, dy: -150 });

  await expect.poll(async () => (await getPosition(chart)).y).toBeLessThan(initialY - 50);
  await expect(page.getByText(READOUT)).toBeHidden();
});

test('the whole route returns after the map has been dragged', async ({ page }) => {
  const marker = page.getByLabel('Start of the route');
  const initialPosition = await getPosition(marker);
  await dragFinger(page, page.getByLabel('Route map'), { dx: -80 });
  await expect.poll(() => getPosition(marker)).not.toEqual(initialPosition);

  await pressButton(page, 'Show whole route');

  await expect.poll(() => getPosition(marker)).toEqual(initialPosition);
});

test('the preview downloads an exported file', async ({ page }) => {
  const download = page.waitForEvent('download');

  await pressButton(page, 'Save as GPX');

  expect((await download).suggestedFilename()).toMatch(/ trip\.gpx$/);
});
