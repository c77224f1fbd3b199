import { createExpoAlertOutput } from '@waymeter/mobile/src/platform/expo/expoAlertOutput';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let output;
let toneCount;

/** Like the native player, it stays at the end after playing, and seeks asynchronously. */
function createFakePlayer() {
  let isAtStart = true;
  return {
    play() {
      if (isAtStart) toneCount++;
      isAtStart = false;
    },
    async seekTo(positionS) {
      await new Promise(setImmediate);
      isAtStart = positionS === 0;
    },
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  createAudioPlayer.mockImplementation(createFakePlayer);
  toneCount = 0;
  output = createExpoAlertOutput();
});

test('the tone plays in silent mode, in the background and over music', async () => {
  await output.playTone();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: Platform.select({ ios: 'duckOthers', android: 'mixWithOthers' }),
  });
});

test('one player plays repeated tones', async () => {
  await output.playTone();
  await output.playTone();
  expect(toneCount).toBe(2);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('the next tone retries a failed audio setup', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('session unavailable'));
  await expect(output.playTone()).rejects.toThrow('session unavailable');
  await output.playTone();
  expect(toneCount).toBe(1);
});

test('a vibration is one pulse, because a pattern needs timers', async () => {
  await output.vibrate();
  expect(Vibration.vibrate.mock.calls).toEqual([[expect.any(Number)]]);
});
