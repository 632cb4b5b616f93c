/** Ding-dong: each note is struck at `startS` and fades for `chimeFadeS`. */
export const chimeNotes = [
  { hertz: 988, startS: 0 },
  { hertz: 784, startS: 0.28 },
];
export const chimeFadeS = 0.9;
export const chimeVolume = 0.45;
/** What is left of a note's volume when it has faded. */
export const chimeEndShare = 0.002;
