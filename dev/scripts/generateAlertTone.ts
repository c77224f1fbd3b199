/** Synthesizes the speed alert, two rising notes, as a 16-bit mono WAV file. */
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'mobile/assets/alert-tone.wav';

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;

/** E6 and A6 are above road noise and within the range where a phone's speaker is loudest. */
const NOTE_FREQUENCIES_HZ = [1318.5, 1760];
const NOTE_DURATION_S = 0.24;
/** A note that starts or ends without a ramp clicks. */
const ATTACK_S = 0.01;
const RELEASE_S = 0.08;

function synthesizeNote(frequencyHz: number): number[] {
  return Array.from({ length: Math.round(NOTE_DURATION_S * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const gain = Math.min(1, timeS / ATTACK_S, (NOTE_DURATION_S - timeS) / RELEASE_S);
    return Math.round(PEAK_AMPLITUDE * gain * Math.sin(2 * Math.PI * frequencyHz * timeS));
  });
}

function encodeWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - HEADER_BYTES, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(sample, HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

writeFileSync(OUTPUT_PATH, encodeWav(NOTE_FREQUENCIES_HZ.flatMap(synthesizeNote)));
