// Synthesises assets/sounds/. Android keeps a channel's sound for good, so a change to the Android
// file also needs a new channel id, in the app and in the server.
import { writeFileSync } from 'node:fs';

import { createOggEncoder } from 'wasm-media-encoders';
import { WaveFile } from 'wavefile';

const SAMPLE_RATE_HZ = 22_050;
const CYCLE_SECONDS = 2;
const PULSE_SECONDS = 0.2;
/** Fade at both ends of a pulse, which prevents clicks. */
const FADE_SECONDS = 0.008;
const PEAK_AMPLITUDE = 0.9;

/** Three rising pulses, then two high ones, in the band where phone speakers are loudest. */
const PULSES = [
  { startSeconds: 0, frequencyHz: 1047 },
  { startSeconds: 0.25, frequencyHz: 1319 },
  { startSeconds: 0.5, frequencyHz: 1568 },
  { startSeconds: 0.95, frequencyHz: 2093 },
  { startSeconds: 1.2, frequencyHz: 2093 },
];

/** The first three terms of a square wave: louder than a sine of the same peak. */
function getWaveValue(phase: number): number {
  return (Math.sin(phase) + Math.sin(3 * phase) / 3 + Math.sin(5 * phase) / 5) / 0.94;
}

function getSample(cycleSeconds: number): number {
  const pulse = PULSES.findLast(({ startSeconds }) => startSeconds <= cycleSeconds);
  const elapsedSeconds = cycleSeconds - (pulse?.startSeconds ?? 0);
  if (!pulse || elapsedSeconds >= PULSE_SECONDS) return 0;

  const edgeSeconds = Math.min(elapsedSeconds, PULSE_SECONDS - elapsedSeconds);
  const gain = PEAK_AMPLITUDE * Math.min(1, edgeSeconds / FADE_SECONDS);
  return gain * getWaveValue(2 * Math.PI * pulse.frequencyHz * elapsedSeconds);
}

function synthesiseAlarm(durationSeconds: number): Float32Array {
  return Float32Array.from({ length: durationSeconds * SAMPLE_RATE_HZ }, (_, index) =>
    getSample((index / SAMPLE_RATE_HZ) % CYCLE_SECONDS)
  );
}

function encodeWav(samples: Float32Array): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, '32f', samples);
  wav.toBitDepth('16');
  return wav.toBuffer();
}

async function encodeOgg(samples: Float32Array): Promise<Uint8Array> {
  const encoder = await createOggEncoder();
  // A fixed serial number makes the output reproducible.
  encoder.configure({ channels: 1, sampleRate: SAMPLE_RATE_HZ, vbrQuality: 0, oggSerialNo: 1 });
  // The encoder reuses its output buffer, hence the copies.
  return Buffer.concat([Buffer.from(encoder.encode([samples])), Buffer.from(encoder.finalize())]);
}

async function generateSounds(): Promise<void> {
  // Android plays a channel's sound once, so the file lasts as long as the alarm.
  writeFileSync('assets/sounds/android/alarm.ogg', await encodeOgg(synthesiseAlarm(120)));
  // iOS replaces a notification sound of 30 s or more by the default one.
  writeFileSync('assets/sounds/ios/alarm.wav', encodeWav(synthesiseAlarm(28)));
  writeFileSync('assets/sounds/alarm-cycle.wav', encodeWav(synthesiseAlarm(CYCLE_SECONDS)));
}

void generateSounds();
