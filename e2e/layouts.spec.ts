import { test as baseTest, expect } from '@playwright/test';
import { openApp, pressButton, setScenario } from './support/app';
import { test } from './support/fixtures';
import { expectNoGeometryProblems, findGeometryProblems } from './support/geometry';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
];
const SMALL_VIEWPORTS = VIEWPORTS.slice(0, 2);
const TAB_LAYOUT_NAMES = ['Gauge', 'Digital', 'Dashboard', 'Navigator'];

function createLimit(minKmh, maxKmh, enabled) {
  return {
    id: `${minKmh}-${maxKmh}`,
    label: '',
    minMs: minKmh && minKmh / 3.6,
    maxMs: maxKmh && maxKmh / 3.6,
    enabled,
    createdAt: '2027-01-08T12:00:00Z',
  };
}

const FULL_DISPLAY_VALUES = {
  odometer: { odometerM: 999_999_990, baselineDistanceM: 0, installationId: 'test' },
  speedLimits: [
    createLimit(null, 48.28, false),
    createLimit(60, null, false),
    createLimit(null, 100, true),
    createLimit(100, 130, false),
    createLimit(null, 1200, true),
  ],
};

async function showSpeed(page, speedText) {
  await setScenario(page, { speedKmh: Number(speedText.replace(',', '')) });
  await page.getByRole('group', { name: `Speed: ${speedText} km/h`, exact: true }).waitFor();
}

async function expectEveryLayoutToFit(page, condition) {
  for (const name of TAB_LAYOUT_NAMES) {
    await expectNoGeometryProblems(page, `${name}, ${condition}`);
    await expect(page.getByRole('button', { name: 'Live Stats' })).toBeInViewport({ ratio: 0.98 });
    await pressButton(page, `Switch layout, now ${name}`);
  }
  await pressButton(page, 'HUD');
  await page.getByTestId('hud-picture').waitFor();
  await expectNoGeometryProblems(page, `HUD with controls, ${condition}`);
  await pressButton(page, /controls$/);
  await expectNoGeometryProblems(page, `HUD, ${condition}`);
  await page.goBack();
}

function getFractionBox(page) {
  return page
    .getByLabel(/^Speed: /)
    .getByText(/^\./)
    .boundingBox();
}

/** Changes the speed, and counts the positions of the gauge's arc until it is full. */
async function countArcPositions(page) {
  await showSpeed(page, '36.00');
  return page.getByTestId('speed-arc').evaluate(async (arc) => {
    const offsets = new Set();
    globalThis.simulator.scenario.setState({ speedKmh: 160 });
    while (!offsets.has(0)) {
      await new Promise(requestAnimationFrame);
      offsets.add(Math.round(Number(arc.getAttribute('stroke-dashoffset'))));
    }
    return offsets.size;
  });
}

for (const viewport of VIEWPORTS) {
  test(`every layout fits ${viewport.width}x${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, '/', FULL_DISPLAY_VALUES);
    await expect(page.getByLabel('Odometer: 999,999.99 km')).toBeVisible();

    for (const speedText of ['0.00', '108.15', '1,260.00']) {
      await showSpeed(page, speedText);
      await expectEveryLayoutToFit(page, `at ${speedText}`);
    }
    await pressButton(page, 'Start');
    await page.getByText(/^Over /).waitFor();
    await expectEveryLayoutToFit(page, 'during an alert');
  });
}

for (const viewport of SMALL_VIEWPORTS) {
  const viewportName = `${viewport.width}x${viewport.height}`;

  test(`every layout fits ${viewportName} under the in-use banner`, async ({ page }) => {
    const simulatedPermissions = { locationAccess: 'whileInUse', motionAccess: 'granted' };
    await page.setViewportSize(viewport);
    await openApp(page, '/', { ...FULL_DISPLAY_VALUES, simulatedPermissions });
    await showSpeed(page, '108.15');
    await pressButton(page, 'Start');
    await page.getByText('Over 100 km/h').waitFor();

    await expectEveryLayoutToFit(page, 'under the banner');
  });

  test(`the Layouts screen fits ${viewportName}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, '/settings/layouts');

    await expectNoGeometryProblems(page);
  });
}

test('the geometry check reports digits that are too large for the display', async ({ page }) => {
  await openApp(page);
  await showSpeed(page, '108.15');

  await page.addStyleTag({ content: '[aria-label^="Speed: "] * { font-size: 260px !important }' });

  expect(await findGeometryProblems(page)).toContain('Clipped text: "108"');
});

test('the digits keep their size and position around 100', async ({ page }) => {
  await openApp(page, '/', { settings: { layoutId: 'digital' } });
  await showSpeed(page, '100.11');
  const expectedBox = await getFractionBox(page);

  await showSpeed(page, '99.88');

  const box = await getFractionBox(page);
  expect(box.x).toBeCloseTo(expectedBox.x, 0);
  expect(box.height).toBe(expectedBox.height);
});

test('the gauge sweeps to a new speed', async ({ page }) => {
  await openApp(page);

  expect(await countArcPositions(page)).toBeGreaterThan(2);
});

// Reanimated logs a warning in development when motion is reduced, so the console is not checked.
baseTest('the gauge jumps to a new speed when motion is reduced', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);

  expect(await countArcPositions(page)).toBe(2);
});

test('touch lock keeps a tap from reaching the rail', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page);
  const { x, y } = await page.getByRole('tab', { name: 'History' }).boundingBox();
  await pressButton(page, 'Lock touch');

  await page.mouse.click(x + 20, y + 20);
  await page.getByRole('button', { name: 'Hold to unlock' }).click({ delay: 1500 });

  await expect(page.getByRole('tab', { name: 'Speed', selected: true })).toBeVisible();
});

test('touch lock ends after a long press but not after a tap', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Lock touch');

  await pressButton(page, 'Hold to unlock');
  await expect(page.getByLabel('Touch lock')).toBeVisible();

  await page.mouse.down();
  await expect(page.getByLabel('Touch lock')).toBeHidden();
});
