// Synthesizes the counter's click, two wooden needles touching, as a sum of damped sine waves.
import {writeFileSync} from 'node:fs';

const SAMPLE_RATE = 44_100;
const DURATION_SECONDS = 0.08;
const PARTIALS = [
  {frequencyHz: 1150, amplitude: 0.45, decaySeconds: 0.009},
  {frequencyHz: 2300, amplitude: 0.3, decaySeconds: 0.005},
  {frequencyHz: 4100, amplitude: 0.15, decaySeconds: 0.002},
];

function computeSample(seconds: number): number {
  return PARTIALS.reduce(
    (sum, {frequencyHz, amplitude, decaySeconds}) =>
      sum + amplitude * Math.exp(-seconds / decaySeconds) * Math.sin(2 * Math.PI * frequencyHz * seconds),
    0,
  );
}

function encodeChunk(id: string, ...parts: ArrayBufferView[]): Buffer {
  const body = Buffer.concat(parts.map(part => Buffer.from(part.buffer, part.byteOffset, part.byteLength)));
  return Buffer.concat([Buffer.from(id), Buffer.from(Uint32Array.of(body.length).buffer), body]);
}

const samples = Int16Array.from(
  {length: Math.round(SAMPLE_RATE * DURATION_SECONDS)},
  (_, index) => 0x7fff * computeSample(index / SAMPLE_RATE),
);
// PCM, one channel; the sample rate and byte rate; 2 bytes and 16 bits per sample.
const format = [Uint16Array.of(1, 1), Uint32Array.of(SAMPLE_RATE, 2 * SAMPLE_RATE), Uint16Array.of(2, 16)];

writeFileSync(
  'src/assets/sounds/click.wav',
  encodeChunk('RIFF', Buffer.from('WAVE'), encodeChunk('fmt ', ...format), encodeChunk('data', samples)),
);
