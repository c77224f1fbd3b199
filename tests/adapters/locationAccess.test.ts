import { createLocationAccess } from '@waymeter/mobile/src/platform/expo/location/locationAccess';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { mockAppState } from './mockAppState';
import { describePlatform } from './platformTests';

jest.mock('expo-location');

const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const PRECISE = Platform.select({
  ios: { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'full' } },
  android: { ...GRANTED, android: { accuracy: 'fine' } },
});
const APPROXIMATE = Platform.select({
  ios: { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } },
  android: { ...GRANTED, android: { accuracy: 'coarse' } },
});

let access;
let setAppState;

function mockDevice({
  isServiceOn = true,
  hasGps = true,
  foreground = PRECISE,
  background = UNDETERMINED,
}) {
  Location.getProviderStatusAsync.mockResolvedValue({
    locationServicesEnabled: isServiceOn,
    ...Platform.select({ android: { gpsAvailable: isServiceOn && hasGps } }),
  });
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
}

beforeEach(() => {
  jest.resetAllMocks();
  setAppState = mockAppState('active');
  access = createLocationAccess();
});

test.each([
  ['undetermined', 'on a fresh install', { foreground: UNDETERMINED }],
  ['denied', 'once the OS no longer prompts', { foreground: BLOCKED }],
  ['approximate', 'without precise location', { foreground: APPROXIMATE }],
  ['approximate', 'even with background access', { foreground: APPROXIMATE, background: GRANTED }],
  ['whileInUse', 'with foreground access', {}],
  ['whileInUse', 'after background access is refused', { background: BLOCKED }],
  ['always', 'with background access', { background: GRANTED }],
  ['servicesOff', 'before the grant', { isServiceOn: false, foreground: UNDETERMINED }],
  [
    'servicesOff',
    'after the grant',
    { isServiceOn: false, foreground: Platform.select({ ios: BLOCKED, android: PRECISE }) },
  ],
])('access is %s %s', async (expectedAccess, _condition, device) => {
  mockDevice(device);
  expect(await access.getAccess()).toBe(expectedAccess);
});

describePlatform('android', () => {
  const DENIED_CAN_ASK_AGAIN = { ...BLOCKED, canAskAgain: true, android: { accuracy: 'none' } };

  test('access is undetermined after "Only this time" expires', async () => {
    mockDevice({ foreground: DENIED_CAN_ASK_AGAIN });
    expect(await access.getAccess()).toBe('undetermined');
  });

  test('access is denied after the first refusal', async () => {
    mockDevice({ foreground: DENIED_CAN_ASK_AGAIN });
    await access.requestForegroundAccess();
    expect(await access.getAccess()).toBe('denied');
  });

  test('access is noHardware with services on and no GPS provider', async () => {
    mockDevice({ hasGps: false });
    expect(await access.getAccess()).toBe('noHardware');
  });
});

describe('requesting background access', () => {
  test('opens the settings if the permission is blocked', async () => {
    mockDevice({ background: BLOCKED });
    await access.requestBackgroundAccess();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('opens the settings if the OS refuses without a prompt', async () => {
    mockDevice({});
    Location.requestBackgroundPermissionsAsync.mockResolvedValue(BLOCKED);
    await access.requestBackgroundAccess();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('does not open the settings after the user refuses the prompt', async () => {
    mockDevice({});
    Location.requestBackgroundPermissionsAsync.mockImplementation(async () => {
      setAppState(Platform.select({ ios: 'inactive', android: 'background' }));
      return BLOCKED;
    });
    await access.requestBackgroundAccess();
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });
});
