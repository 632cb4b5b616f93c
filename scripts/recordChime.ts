// Writes the sound that the browser makes by itself into a file for phones: `npx tsx scripts/recordChime.ts`.
import { writeFileSync } from "node:fs";

import { chimeEndShare, chimeFadeS, chimeNotes, chimeVolume } from "../mobile/constants/chime";

const samplesPerS = 16_000;
const lengthS = Math.max(...chimeNotes.map(({ startS }) => startS)) + chimeFadeS;

function levelAt(timeS: number): number {
  const sounding = chimeNotes.filter(({ startS }) => timeS >= startS);
  return sounding.reduce((level, { hertz, startS }) => {
    const ageS = timeS - startS;
    return (
      level +
      chimeVolume * chimeEndShare ** (ageS / chimeFadeS) * Math.sin(2 * Math.PI * hertz * ageS)
    );
  }, 0);
}

const samples = Int16Array.from(
  { length: lengthS * samplesPerS },
  (_, index) => levelAt(index / samplesPerS) * 32_767,
);
const longs = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
const shorts = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);

// A WAV file of one channel of 16-bit samples.
const parts = [
  [Buffer.from("RIFF"), longs(36 + samples.byteLength), Buffer.from("WAVE")],
  [
    Buffer.from("fmt "),
    longs(16),
    shorts(1, 1),
    longs(samplesPerS, 2 * samplesPerS),
    shorts(2, 16),
  ],
  [Buffer.from("data"), longs(samples.byteLength), Buffer.from(samples.buffer)],
];
writeFileSync("mobile/assets/chime.wav", Buffer.concat(parts.flat()));
