import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import type { AlertOutput } from '../alertOutput';

/** About as long as the tone. iOS ignores the value and vibrates for a fixed time. */
const VIBRATION_DURATION_MS = 500;

async function createTonePlayer(): Promise<AudioPlayer> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Ducking needs audio focus. Android can refuse that to a locked app, which skips the tone.
    interruptionMode: Platform.OS === 'ios' ? 'duckOthers' : 'mixWithOthers',
  });
  return createAudioPlayer(require('../../../assets/alert-tone.wav'));
}

export function createExpoAlertOutput(): AlertOutput {
  let player: AudioPlayer | undefined;

  return {
    async playTone() {
      if (player) {
        // A finished player stays at the end of the tone.
        await player.seekTo(0);
      } else {
        player = await createTonePlayer();
      }
      player.play();
    },
    async vibrate() {
      Vibration.vibrate(VIBRATION_DURATION_MS);
    },
  };
}
