import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { simulateSpeeds } from '../support/limits';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { renderWithLimits } from '../support/renderWithLimits';

function getTripState(app) {
  return app.recorder.store.getState().trip?.state;
}

function isKeptAwake(app) {
  return app.phone.device.getState().keepAwakeTags.length > 0;
}

async function renderRecordingApp(limits = []) {
  const app = await renderWithLimits('/', limits);
  await pressButton('Start');
  await simulateSpeeds(app, [36]);
  return app;
}

describe('signal', () => {
  it.each([
    [4, 'GPS: Good · ±4 m'],
    [40, 'GPS: Weak · ±40 m'],
  ])('rates an accuracy of %i m in the badge', async (accuracyM, expectedLabel) => {
    const app = await renderApp();

    await app.simulateDrive({ speedMs: 10, durationS: 1, accuracyM });

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
    expect(screen.queryByText('Searching for signal')).toBeNull();
  });

  it('shows 0 and "Searching for signal" after 10 s without a fix', async () => {
    const app = await renderRecordingApp();

    await app.advanceTime(10_000);

    expect(screen.getByLabelText('Speed: 0.00 km/h')).toBeVisible();
    expect(screen.getByText('Searching for signal')).toBeVisible();
    expect(screen.getByLabelText('GPS: No signal')).toBeVisible();
  });
});

describe('trip buttons', () => {
  it('ignores the second tap of a double tap on Start', async () => {
    const app = await renderApp();

    await pressButton('Start');
    await app.advanceTime(200);
    await pressButton('Stop');

    expect(getTripState(app)).toBe('recording');
  });

  it('says on the display that the trip is paused', async () => {
    await renderRecordingApp();

    await pressButton('Pause');

    expect(screen.getByText('Trip paused')).toBeVisible();
  });

  it('names both a pause and a signal loss during it', async () => {
    const app = await renderRecordingApp();

    await pressButton('Pause');
    await app.advanceTime(10_000);

    expect(screen.getByText('Paused · Searching for signal')).toBeVisible();
  });
});

describe('stats', () => {
  it('opens Live Stats with one tap', async () => {
    const app = await renderApp();

    await pressButton('Open Live Stats');

    expect(app.getPathname()).toBe('/live-stats');
  });

  it('keeps the stats outside that button, where a screen reader reaches them', async () => {
    await renderApp();

    const button = screen.getByRole('button', { name: 'Open Live Stats' });

    expect(button).not.toContainElement(screen.getByLabelText('Distance: 0 m'));
  });
});

describe('limits', () => {
  it('toggles only the limit whose switch is pressed', async () => {
    await renderWithLimits('/', [{ maxKmh: 50 }, { maxKmh: 100, enabled: false }]);

    await pressControl('switch', 'Maximum 100 km/h');

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(2);
  });

  it.each([
    [{ maxKmh: 50 }, '50'],
    [{ minKmh: 60 }, 'min60'],
    [{ minKmh: 60, maxKmh: 100 }, '60–100'],
  ])('writes %j on its switch as %s', async (limit, expectedText) => {
    await renderWithLimits('/', [limit]);

    expect(screen.getByRole('switch')).toHaveTextContent(expectedText);
  });

  it('frames the display just below a maximum', async () => {
    const app = await renderRecordingApp([{ maxKmh: 50 }]);
    expect(screen.queryByTestId('caution-frame')).toBeNull();

    await simulateSpeeds(app, [49]);

    expect(screen.getByTestId('caution-frame')).toBeVisible();
  });

  it('has a screen reader announce an alert once, and not the caution before it', async () => {
    const app = await renderRecordingApp([{ maxKmh: 50 }]);
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await simulateSpeeds(app, [49, 55, 56, 57]);

    expect(announce.mock.calls).toEqual([['Over 50 km/h']]);
  });
});

describe('gauge', () => {
  const HIDDEN = { includeHiddenElements: true };

  it.each([
    ['an active limit', [{ maxKmh: 100 }], {}, 1],
    ['the top speed', [], { topSpeedMs: 30 }, 1],
    ['no limit that is off', [{ maxKmh: 100, enabled: false }], {}, 0],
    ['no limit beyond its range', [{ maxKmh: 200 }], {}, 0],
  ])('marks %s', async (_name, limits, settings, expectedCount) => {
    await renderWithLimits('/', limits, settings);

    expect(screen.queryAllByTestId('maximum-marks', HIDDEN)).toHaveLength(expectedCount);
  });

  it('changes to the flight range at 900 km/h', async () => {
    const app = await renderApp();
    const layout = { width: 390, height: 600 };
    await fireEvent(screen.getByTestId('measured-view'), 'layout', { nativeEvent: { layout } });

    await simulateSpeeds(app, [900]);

    const dial = within(screen.getByTestId('gauge-dial', HIDDEN));
    expect(dial.getByText('1400', HIDDEN)).toBeOnTheScreen();
  });
});

describe('keeping the screen awake', () => {
  it('lets the screen sleep when the phone is still and no trip is running', async () => {
    const app = await renderApp();

    await simulateSpeeds(app, [0]);

    expect(isKeptAwake(app)).toBe(false);
  });

  it('keeps it awake during a trip without movement', async () => {
    const app = await renderApp();

    await pressButton('Start');

    expect(isKeptAwake(app)).toBe(true);
  });

  it('keeps it awake until two minutes after the phone stops moving', async () => {
    const app = await renderApp();
    await simulateSpeeds(app, [5, 0]);

    await app.advanceTime(119_000);
    expect(isKeptAwake(app)).toBe(true);

    await app.advanceTime(1000);
    expect(isKeptAwake(app)).toBe(false);
  });

  it('lets it sleep on another tab', async () => {
    const app = await renderRecordingApp();

    await pressControl('tab', 'History');

    expect(isKeptAwake(app)).toBe(false);
  });
});

describe('touch lock', () => {
  async function lockTouch() {
    await renderApp();
    await pressButton('Lock touch');
    return screen.getByRole('button', { name: 'Hold to unlock' });
  }

  it('stays after a tap', async () => {
    await fireEvent.press(await lockTouch());

    expect(screen.getByText('Hold to unlock')).toBeVisible();
  });

  it('stays after the Back button', async () => {
    await lockTouch();

    await fireEvent(screen.getByLabelText('Touch lock'), 'requestClose');

    expect(screen.getByText('Hold to unlock')).toBeVisible();
  });

  it.each(['longPress', 'accessibilityAction'])('ends after a %s event', async (eventName) => {
    await fireEvent(await lockTouch(), eventName);

    expect(screen.queryByText('Hold to unlock')).toBeNull();
  });
});
