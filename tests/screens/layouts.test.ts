import { screen } from '@testing-library/react-native';
import { simulateSpeeds } from '../support/limits';
import { pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { renderWithLimits } from '../support/renderWithLimits';
import { PORTRAIT_WINDOW, rotateToLandscape, setWindow } from '../support/windowSize';

const SWITCHER_NAME = /^Switch layout, now /;

function getLayoutName() {
  const switcher = screen.getByRole('button', { name: SWITCHER_NAME });
  return switcher.props.accessibilityLabel.replace(SWITCHER_NAME, '');
}

async function chooseDefaultLayout(name) {
  await pressButton('Settings');
  await pressButton(/Layouts/);
  await pressControl('radio', new RegExp(`^${name}`));
  await pressButton('Back');
  await pressButton('Back');
}

beforeEach(() => setWindow(PORTRAIT_WINDOW));

it('steps through every layout except HUD with the switcher', async () => {
  await renderApp();
  const names = [];

  for (let pressCount = 0; pressCount < 4; pressCount += 1) {
    await pressButton(SWITCHER_NAME);
    names.push(getLayoutName());
  }

  expect(names).toEqual(['Digital', 'Dashboard', 'Navigator', 'Gauge']);
});

it('keeps the switched layout when the phone rotates', async () => {
  await renderApp();
  await pressButton(SWITCHER_NAME);

  await rotateToLandscape();

  expect(getLayoutName()).toBe('Digital');
});

it('shows the landscape widgets of the layout after rotation', async () => {
  await renderApp();
  expect(screen.queryByLabelText(/^Maximum: /)).toBeNull();

  await rotateToLandscape();

  expect(screen.getByLabelText(/^Maximum: /)).toBeVisible();
});

it('keeps the trip buttons inside the safe area in landscape', async () => {
  await renderApp();

  await rotateToLandscape();

  let ancestor = screen.getByRole('button', { name: 'Start' });
  while (ancestor.type !== 'RNCSafeAreaView') ancestor = ancestor.parent;
  expect(ancestor.props.edges).toMatchObject({
    top: 'additive',
    right: 'additive',
    bottom: 'additive',
  });
});

it('replaces a switched layout with a newly chosen default', async () => {
  await renderApp();
  await pressButton(SWITCHER_NAME);

  await chooseDefaultLayout('Navigator');

  expect(getLayoutName()).toBe('Navigator');
});

it('opens with the default layout, not the switched one', async () => {
  const app = await renderApp();
  await chooseDefaultLayout('Dashboard');
  await pressButton(SWITCHER_NAME);

  await restartApp(app);

  expect(getLayoutName()).toBe('Dashboard');
});

it('shows Gauge for an unknown stored layout', async () => {
  await renderWithLimits('/', [], { layoutId: 'unknown' });

  expect(getLayoutName()).toBe('Gauge');
});

describe.each(['gauge', 'digital', 'dashboard', 'navigator'])('%s', (layoutId) => {
  it.each(['portrait', 'landscape'])('shows a breached limit in %s', async (orientation) => {
    const app = await renderWithLimits('/', [{ maxKmh: 50 }], { layoutId });
    if (orientation === 'landscape') await rotateToLandscape();
    await pressButton('Start');

    await simulateSpeeds(app, [60]);

    expect(screen.getByText('Over 50 km/h')).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Maximum 50 km/h' })).toBeChecked();
  });
});
