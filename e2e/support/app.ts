const GRANTED_PERMISSIONS = { locationAccess: 'always', motionAccess: 'granted' };

/** Opens `path`. `storedValues` are AsyncStorage values, such as `settings`, for the first load. */
export async function openApp(page, path = '/', storedValues = {}) {
  await page.addInitScript(
    (values) => {
      for (const [key, value] of Object.entries(values)) {
        localStorage[key] ??= JSON.stringify(value);
      }
    },
    { simulatedPermissions: GRANTED_PERMISSIONS, ...storedValues },
  );
  await page.goto(path);
  await page.getByRole('button').nth(1).waitFor({ timeout: 120_000 });
}

/** Changes what the simulator feeds to the sensors, such as `speedKmh`. */
export function setScenario(page, changes) {
  return page.evaluate((state) => globalThis.simulator.scenario.setState(state), changes);
}

/** Changes the simulated device, such as `isOnline`. */
export function setDevice(page, changes) {
  return page.evaluate((state) => globalThis.simulator.device.setState(state), changes);
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Records a few seconds from the Speedometer and ends on Trip Detail. */
export async function recordShortTrip(page) {
  await pressButton(page, 'Start');
  await page.getByLabel(/^Distance: [3-9]\d m/).waitFor();
  await pressButton(page, 'Stop');
  await page.getByRole('button', { name: 'Rename trip' }).waitFor();
}
