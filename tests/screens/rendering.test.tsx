import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { simulateSpeeds } from '../support/limits';
import { pressButton, pressControl, runInApp } from '../support/renderApp';
import { renderWithLimits } from '../support/renderWithLimits';
import { collectFixes } from '../support/testPhone';

/** One entry for each commit in the app ("App") and in a tab (its title). */
let committedIds = [];

function mockWithProfiler(Component, getId) {
  return function ProfiledComponent(props) {
    return (
      <Profiler id={getId(props)} onRender={(id) => committedIds.push(id)}>
        <Component {...props} />
      </Profiler>
    );
  };
}

jest.mock('@waymeter/mobile/src/navigation/RootLayout', () => {
  const { RootLayout } = jest.requireActual('@waymeter/mobile/src/navigation/RootLayout');
  return { RootLayout: mockWithProfiler(RootLayout, () => 'App') };
});

jest.mock('@waymeter/mobile/src/navigation/TabPage', () => {
  const { TabPage } = jest.requireActual('@waymeter/mobile/src/navigation/TabPage');
  return { TabPage: mockWithProfiler(TabPage, ({ title }) => title) };
});

async function renderRecordingApp(layoutId = 'gauge') {
  const app = await renderWithLimits('/', [{ maxKmh: 130 }], { layoutId });
  await runInApp(() => app.recorder.startTrip());
  await simulateSpeeds(app, [90, 90, 90]);
  return app;
}

/** Delivers one fix and returns the commits that it causes, without the stopwatch's tick. */
async function collectCommits(app, speedKmh) {
  let fixes;
  await runInApp(() => {
    fixes = collectFixes(app.phone, { speedMs: speedKmh / 3.6, durationS: 1 });
  });
  committedIds = [];
  await runInApp(() => app.services.location.deliverFixes(fixes));
  return committedIds;
}

it.each(['gauge', 'digital', 'dashboard', 'navigator'])(
  'shows a fix in one commit in the %s layout',
  async (layoutId) => {
    const app = await renderRecordingApp(layoutId);

    expect(await collectCommits(app, 95)).toEqual(['Speedometer', 'App']);
    expect(screen.getByLabelText('Speed: 95.00 km/h')).toBeVisible();
  },
);

it('needs one commit for a fix that adds a digit, changes the range and raises an alert', async () => {
  const app = await renderRecordingApp();

  expect(await collectCommits(app, 165)).toEqual(['Speedometer', 'App']);
  expect(screen.getByText('Over 130 km/h')).toBeVisible();
});

it('shows a fix in HUD in one commit, and renders nothing in the tab beneath', async () => {
  const app = await renderRecordingApp();
  await pressButton('HUD');

  expect(await collectCommits(app, 95)).toEqual(['App']);
  expect(screen.getByLabelText('Speed: 95.00 km/h')).toBeVisible();
});

it('renders nothing in tabs that were opened and are now hidden', async () => {
  const app = await renderRecordingApp();
  for (const tabName of ['Map', 'Compass', 'Pedometer', 'History', 'Speed']) {
    await pressControl('tab', tabName);
  }

  expect(await collectCommits(app, 95)).toEqual(['Speedometer', 'App']);
});

it('renders nothing while History is on top', async () => {
  const app = await renderRecordingApp();
  await pressControl('tab', 'History');

  expect(await collectCommits(app, 95)).toEqual([]);
});

it('renders nothing while the screen is locked', async () => {
  const app = await renderRecordingApp();
  await app.setDevice({ isForeground: false });

  expect(await collectCommits(app, 95)).toEqual([]);
});
