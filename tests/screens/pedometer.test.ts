import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, runInApp, typeText } from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';
import { listSavedWalks, simulateWalk } from '../support/walking';

function renderPedometer(phoneOptions) {
  return renderApp(createTestPhone(phoneOptions), '/pedometer');
}

/** Presses Start and walks 200 steps in 100 s. */
async function renderRunningWalk(phoneOptions) {
  const app = await renderPedometer(phoneOptions);
  await pressButton('Start');
  await runInApp(() => simulateWalk(app, { durationS: 100 }));
  return app;
}

describe('Pedometer', () => {
  it('shows the live steps, distance, calories and time', async () => {
    await renderRunningWalk();
    for (const label of ['Steps: 200', 'Distance: 150 m', 'Calories: 7 kcal', 'Time: 01:40']) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it('keeps counting while another tab is open', async () => {
    const app = await renderRunningWalk();

    await pressControl('tab', 'History');
    await runInApp(() => simulateWalk(app, { durationS: 50 }));
    await pressControl('tab', 'Pedometer');

    expect(screen.getByLabelText('Steps: 300')).toBeVisible();
  });

  it('does not stop the walk on a double tap of Start', async () => {
    const app = await renderPedometer();

    await pressButton('Start');
    await app.advanceTime(200);
    await pressButton('Stop');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
  });

  it('opens the Walks list with one tap', async () => {
    await renderPedometer();
    await pressButton('All walks');
    expect(screen.getByRole('radio', { name: 'Walks' })).toBeChecked();
  });

  it('saves a walk with "Save now" after its write has failed', async () => {
    const app = await renderRunningWalk();
    await app.setDevice({ areWritesFailing: true });
    await pressButton('Stop');

    await app.setDevice({ areWritesFailing: false });
    await pressButton('Save now');

    expect(await listSavedWalks(app)).toMatchObject([{ steps: 200 }]);
  });

  it('is blocked on a device without a satellite receiver', async () => {
    await renderPedometer({ locationAccess: 'noHardware' });
    expect(screen.getByText('This device cannot measure speed')).toBeVisible();
  });
});

describe('pocket mode', () => {
  async function renderPocketMode() {
    const app = await renderRunningWalk({ countsStepsInBackground: false });
    await pressButton('Pocket mode');
    return app;
  }

  function queryUnlockButton() {
    return screen.queryByRole('button', { name: 'Hold to unlock' });
  }

  it('is not offered by a phone that counts in the background', async () => {
    await renderRunningWalk({ countsStepsInBackground: true });
    expect(screen.queryByRole('button', { name: 'Pocket mode' })).toBeNull();
  });

  it('shows the live count', async () => {
    const app = await renderPocketMode();
    await runInApp(() => simulateWalk(app, { durationS: 5 }));
    expect(screen.getByText('210 steps')).toBeVisible();
  });

  it('stays locked after a tap', async () => {
    await renderPocketMode();
    await pressButton('Hold to unlock');
    expect(queryUnlockButton()).toBeVisible();
  });

  it('stays locked after the Back button', async () => {
    await renderPocketMode();
    await fireEvent(screen.getByLabelText('Touch lock'), 'requestClose');
    expect(queryUnlockButton()).toBeVisible();
  });

  it('ends with a long press', async () => {
    await renderPocketMode();
    await fireEvent(queryUnlockButton(), 'longPress');
    expect(queryUnlockButton()).toBeNull();
  });
});

describe('motion access', () => {
  it('is requested with Allow while it is undetermined', async () => {
    await renderPedometer({ motionAccess: 'undetermined' });
    await pressButton('Allow');
    expect(screen.queryByText(/needs motion access/)).toBeNull();
  });

  it('is requested by Start, which then counts', async () => {
    await renderRunningWalk({ motionAccess: 'undetermined' });
    expect(screen.getByLabelText('Steps: 200')).toBeVisible();
  });

  it('leads to the system settings after a refusal', async () => {
    const app = await renderPedometer({
      motionAccess: 'undetermined',
      motionPromptResult: 'denied',
    });

    await pressButton('Start');
    await pressButton('Open settings');

    expect(app.phone.device.getState().openedSettings).toBe('app');
  });

  it.each([
    ['denied', /Motion access is off/],
    ['noHardware', /This device cannot count steps/],
  ])('disables Start and says why when it is %s', async (motionAccess, notice) => {
    await renderPedometer({ motionAccess });
    expect(screen.getByText(notice)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('is not needed to stop a running walk', async () => {
    const app = await renderRunningWalk();
    await app.setDevice({ isForeground: false, motionAccess: 'denied' });
    await app.setDevice({ isForeground: true });

    await pressButton('Stop');

    expect(screen.getByText('200 steps')).toBeVisible();
  });
});

describe('Walk Detail', () => {
  async function renderWalkDetail() {
    const app = await renderRunningWalk();
    await pressButton('Stop');
    return app;
  }

  it('shows the date and the time', async () => {
    await renderWalkDetail();
    expect(screen.getByText(/^8 January 2027/)).toBeVisible();
    expect(screen.getByLabelText('Time: 01:40')).toBeVisible();
  });

  it('counts a rest in the average speed, but not in the maximum', async () => {
    const app = await renderRunningWalk();
    await app.advanceTime(100_000);
    await pressButton('Stop');

    expect(screen.getByText('2.70 km/h').parent).toHaveTextContent(/^Average speed/);
    expect(screen.getByText('5.40 km/h').parent).toHaveTextContent(/^Maximum speed/);
  });

  it.each([
    ['deletes the walk after a confirmation', 'Delete', 0],
    ['keeps the walk after Cancel', 'Cancel', 1],
  ])('%s', async (_name, answer, expectedWalkCount) => {
    const app = await renderWalkDetail();

    await pressButton('Delete walk');
    await pressButton(answer);

    expect(await listSavedWalks(app)).toHaveLength(expectedWalkCount);
  });
});

describe('weight and step length', () => {
  async function renderSettings(distanceUnitsLabel = 'Automatic') {
    const app = await renderApp(createTestPhone(), '/settings');
    await pressControl('radio', distanceUnitsLabel);
    return app;
  }

  async function submitMeasurement(title, unitSymbol, text) {
    await pressButton(new RegExp(title));
    await typeText(`${title} (${unitSymbol})`, text);
    await pressButton('Save');
  }

  it('accepts a decimal comma', async () => {
    await renderSettings();
    await submitMeasurement('Step length', 'm', ' 0,8 ');
    expect(screen.getByText('0.8 m')).toBeVisible();
  });

  it('refuses a step length in centimetres', async () => {
    const { settings } = await renderSettings();

    await submitMeasurement('Step length', 'm', '80');

    expect(screen.getByText('Enter a value from 0.2 to 2.5 m.')).toBeVisible();
    expect(settings.getState().stepLengthM).toBe(0.75);
  });

  it.each([
    ['Weight', 'lb', '200', { weightKg: expect.closeTo(90.718, 3), stepLengthM: 0.75 }],
    ['Step length', 'in', '30', { weightKg: 70, stepLengthM: expect.closeTo(0.762, 6) }],
  ])('converts %s from %s and leaves the other value', async (title, symbol, text, expected) => {
    const { settings } = await renderSettings('Miles and feet');

    await submitMeasurement(title, symbol, text);

    expect(screen.getByText(`${text} ${symbol}`)).toBeVisible();
    expect(settings.getState()).toMatchObject(expected);
  });

  it('keeps the exact value when its rounded text is saved unchanged', async () => {
    const { settings } = await renderSettings('Miles and feet');

    await pressButton(/Weight/);
    await pressButton('Save');

    expect(screen.getByText('154.3 lb')).toBeVisible();
    expect(settings.getState().weightKg).toBe(70);
  });

  it('asks before discarding typed text', async () => {
    await renderSettings();
    await pressButton(/Weight/);
    await typeText('Weight (kg)', '82');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });
});
