import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeMapView } from '@waymeter/dev/fakes/FakeMapView';
import { AppHostContext } from '@waymeter/mobile/src/runtime/AppHostContext';
import { renderRouter } from 'expo-router/testing-library';
import { createTestPhone, flushPromises, startAppProcess } from './testPhone';

/** A write, the query that it invalidates and the resulting render each need one round. */
const UPDATE_ROUND_COUNT = 3;

/** Runs `action`, then lets storage, queries, navigation and animation frames catch up. */
export async function runInApp(action = () => {}) {
  await act(async () => action());
  for (let round = 0; round < UPDATE_ROUND_COUNT; round += 1) {
    await act(async () => {
      await flushPromises();
      jest.advanceTimersByTime(20);
    });
  }
}

/**
 * Launches the whole app on `phone`, with the members that `launchRuntime` returns.
 * The app's time moves only with `phone.clock`.
 */
export async function renderApp(phone = createTestPhone(), initialUrl = '/') {
  const { loadRuntime, simulateDrive } = startAppProcess(phone);
  const host = { loadRuntime, MapView: createFakeMapView(phone.device) };
  const runtime = await loadRuntime().catch(() => null);
  const { getPathname } = await renderRouter('./mobile/app', {
    initialUrl,
    wrapper: ({ children }) => <AppHostContext value={host}>{children}</AppHostContext>,
  });
  await runInApp();

  return {
    ...runtime,
    phone,
    getPathname,
    simulateDrive: (drive) => runInApp(() => simulateDrive(drive)),
    advanceTime: (durationMs) => runInApp(() => phone.clock.advanceTime(durationMs)),
    setDevice: (inputs) => runInApp(() => phone.device.setState(inputs)),
  };
}

/** Kills the rendered app's process and launches it again. */
export async function restartApp(app, initialUrl = '/') {
  await screen.unmount();
  return renderApp(app.phone, initialUrl);
}

export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await runInApp();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await runInApp();
}

export async function setSwitch(name, isOn) {
  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await runInApp();
}

/** Does what a screen reader's Delete action does on a History row. Playwright tests the swipe. */
export async function requestRowDeletion(title) {
  const row = screen.getByRole('button', { name: new RegExp(`^${title}`) });
  const event = { nativeEvent: { actionName: 'delete' } };
  await fireEvent(row, 'accessibilityAction', event);
}
