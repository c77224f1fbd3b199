import { screen } from '@testing-library/react-native';
import { createCredentials, registerAccount } from '@waymeter/dev/node/disposableBackend';
import { addTrip, addWalk, listServerTripNames, listTrips } from '../support/backupRecords';
import { installPhoneNetworking } from '../support/phoneNetworking';
import { pressButton, pressControl, renderApp, requestRowDeletion } from '../support/renderApp';
import { submitForm, waitForText, waitInApp } from '../support/serverScreens';
import { createErrorResponse, dropRequest, setUpBackend } from '../support/testBackend';

installPhoneNetworking();
// Without a socket, no synchronisation starts at a moment that the test does not control.
const backend = setUpBackend({ openWebSocket: () => ({ close() {} }) });

beforeEach(() => {
  // A real server's responses can also arrive between two calls of act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

async function renderSignIn() {
  const app = await renderApp(backend.createPhone(), '/settings/backup');
  await pressButton('Continue');
  await waitForText(/will be uploaded to 127\.0\.0\.1/);
  return app;
}

/** Relaunches the phone of `previousApp` with screens, and waits for its first synchronisation. */
async function renderSignedIn(previousApp, url = '/settings/backup') {
  const app = await renderApp(previousApp.phone, url);
  await waitInApp(() => expect(app.backup.store.getState().isSyncing).toBe(false));
  return { ...app, credentials: previousApp.credentials };
}

describe('while signed out', () => {
  it('shows that backup is off, and opens its screen without a request', async () => {
    const { phone } = await renderApp(backend.createPhone(), '/settings');

    await pressButton(/Backup.*Off/);

    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(backend.origin);
    expect(phone.proxy.requests).toEqual([]);
  });

  it('says when the server cannot be reached', async () => {
    const { phone } = await renderApp(backend.createPhone(), '/settings/backup');
    phone.proxy.interceptRequests(/./, dropRequest);

    await pressButton('Continue');

    await waitForText(/Could not reach the server/);
  });

  it('asks for the server first when sign-in is opened by its URL', async () => {
    const { getPathname } = await renderApp(backend.createPhone(), '/settings/backup/sign-in');

    expect(getPathname()).toBe('/settings/backup');
  });

  it('creates an account from an email and a code as people type them', async () => {
    const app = await renderSignIn();
    const { email, password } = createCredentials();

    await pressControl('radio', 'New account');
    await submitForm({ Email: ` ${email.toUpperCase()} `, Password: password }, 'Create account');
    await waitForText('Confirm your email');
    const code = await backend.readMailedCode(email, 'verify_email');
    await submitForm({ Code: `${code.slice(0, 4)} ${code.slice(4)}` }, 'Confirm');

    await waitForText(/^Last backup: 8 January 2027/);
    expect(app.backup.store.getState().session).toMatchObject({ email, state: 'active' });
  });

  it('names the fault of each field without a request', async () => {
    const { phone } = await renderSignIn();

    await pressControl('radio', 'New account');
    await submitForm({ Email: 'driver@example,com', Password: 'short' }, 'Create account');

    expect(screen.getByText(/such as name@example.com/)).toBeVisible();
    expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
    expect(phone.proxy.requests).toEqual(['GET /version']);
  });

  it('keeps what was typed after a wrong password', async () => {
    await renderSignIn();

    await submitForm({ Email: 'driver@example.com', Password: 'wrong' }, 'Sign in');

    await waitForText('The email or password is wrong.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('driver@example.com');
  });

  it('says how long a rate limit lasts', async () => {
    const { phone } = await renderSignIn();
    phone.proxy.interceptRequests(/sign-in/, () =>
      createErrorResponse(429, 'rate_limited', { 'Retry-After': '290' }),
    );

    await submitForm({ Email: 'driver@example.com', Password: 'wrong' }, 'Sign in');

    await waitForText('Too many attempts. Try again in 5 minutes.');
  });

  it('resets a forgotten password and signs in with the new one', async () => {
    const { email } = (await backend.launchSignedIn()).credentials;
    await renderSignIn();

    await submitForm({ Email: email }, 'Forgot password?');
    await pressButton('Send code');
    await waitForText(/code is on its way/);
    const code = await backend.readMailedCode(email, 'reset_password');
    await submitForm({ Code: code, 'New password': 'a new password' }, 'Set new password');
    await waitForText(/will be uploaded/);
    await submitForm({ Password: 'a new password' }, 'Sign in');

    await waitForText('Up to date');
  });
});

describe('while signed in', () => {
  it('shows a failure and what is waiting, and recovers on Retry', async () => {
    const previousApp = await backend.launchSignedIn();
    const stopDropping = previousApp.phone.proxy.interceptRequests(/./, dropRequest);
    await addTrip(previousApp);
    await renderSignedIn(previousApp);
    expect(screen.getByText(/Could not reach the server/)).toBeVisible();
    expect(screen.getByText('Waiting: 1 change to send')).toBeVisible();

    stopDropping();
    await pressButton('Retry');

    await waitForText('Up to date');
  });

  it('shows progress during an upload', async () => {
    const previousApp = await backend.launchSignedIn();
    previousApp.phone.proxy.interceptRequests(/^PUT \/trips/, () => new Promise(() => {}));
    await addTrip(previousApp);
    await addTrip(previousApp);

    await renderApp(previousApp.phone, '/settings/backup');

    await waitForText('Backing up 1 of 2');
    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  it('warns that a deleted trip also leaves the backup', async () => {
    const previousApp = await backend.launchSignedIn();
    await addTrip(previousApp, { name: 'Coast road' });
    await renderSignedIn(previousApp, '/history');

    await requestRowDeletion('Coast road');

    expect(screen.getByText(/removed from your backup and your other devices/)).toBeVisible();
  });

  it("asks with their count before it uploads another account's records", async () => {
    const previousApp = await backend.launchSignedIn();
    await Promise.all([addTrip(previousApp), addTrip(previousApp), addWalk(previousApp)]);
    await previousApp.backup.signOut();
    await registerAccount(backend, previousApp.backup);
    const app = await renderSignedIn(previousApp);

    await pressButton('Add');
    expect(screen.getByText('Upload 2 trips and 1 walk?')).toBeVisible();
    await pressButton('Upload');

    await waitForText('Up to date');
    expect(await listServerTripNames(app)).toHaveLength(2);
  });

  describe("with another phone's backup", () => {
    async function renderRestoreScreen() {
      const { credentials, odometer, backup } = await backend.launchSignedIn();
      await odometer.setReading(48_213_000);
      await backup.backUpNow();
      const app = await renderSignedIn(await backend.launchSignedIn({ credentials }));
      await pressButton(/Restore settings and odometer/);
      await waitForText('48,213 km');
      return app;
    }

    it('replaces the odometer only after a confirmation', async () => {
      const { odometer } = await renderRestoreScreen();

      await pressButton('Restore');
      expect(screen.getByText(/from 0 km to 48,213 km/)).toBeVisible();
      expect(odometer.getReadingM()).toBe(0);
      await pressButton('Replace');

      expect(odometer.getReadingM()).toBe(48_213_000);
    });

    it('deletes it', async () => {
      await renderRestoreScreen();

      await pressButton('Remove');
      await pressButton('Delete');

      await waitForText(/There is nothing to restore yet/);
    });
  });

  it('signs out another device', async () => {
    const { credentials } = await backend.launchSignedIn();
    await renderSignedIn(await backend.launchSignedIn({ credentials }), '/settings/backup/devices');
    await waitForText(/^Last active/);

    await pressButton('Sign out Simulated phone');
    await pressButton('Sign out');

    await waitInApp(() => expect(screen.queryAllByText(/^Last active/)).toHaveLength(0));
  });

  it('changes the password', async () => {
    const { credentials } = await renderSignedIn(await backend.launchSignedIn());
    const password = 'a new password';

    await pressButton(/Change password/);
    const values = { 'Current password': credentials.password, 'New password': password };
    await submitForm(values, 'Change password');

    await waitForText('Password changed.');
    const otherApp = await backend.launchSignedIn({ credentials: { ...credentials, password } });
    expect(otherApp.backup.store.getState().session.state).toBe('active');
  });

  it('deletes the account and keeps the trips', async () => {
    const previousApp = await backend.launchSignedIn();
    const trip = await addTrip(previousApp);
    const app = await renderSignedIn(previousApp);

    await pressButton(/Delete account/);
    const values = { Password: app.credentials.password, 'Type DELETE to confirm': 'Delete ' };
    await submitForm(values, 'Delete account');

    await waitForText('Server address');
    expect(await listTrips(app)).toEqual([trip]);
  });

  it('says that backup has stopped after the server ends the session', async () => {
    const { phone, credentials } = await backend.launchSignedIn();
    const otherApp = await backend.launchSignedIn({ credentials });
    await otherApp.backup.callApi((client) => client.DELETE('/api/v1/devices'));

    await renderApp(phone, '/settings');

    await waitForText('Stopped. Sign in again');
  });
});
