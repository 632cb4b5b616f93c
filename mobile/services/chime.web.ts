import { useEffect } from "react";
import { create } from "zustand";

import { chimeEndShare, chimeFadeS, chimeNotes, chimeVolume } from "@/constants/chime";

const useNeedsTouch = create(() => false);
let audio: AudioContext | undefined;

/** A browser lets sound begin only at a touch, and iOS takes that back whenever the page is hidden. */
function wakeAudio(): AudioContext {
  const context = (audio ??= new AudioContext());
  context.onstatechange = () => useNeedsTouch.setState(context.state !== "running");
  if (context.state !== "running") context.resume().catch(() => {});
  return context;
}

for (const touch of ["click", "touchend", "keyup"]) {
  document.addEventListener(touch, wakeAudio, { capture: true, passive: true });
}

export function chime(): void {
  const context = wakeAudio();
  // A note that waited for a touch would announce old news.
  if (context.state !== "running") return;
  for (const { hertz, startS } of chimeNotes) {
    const struckAt = context.currentTime + startS;
    const [tone, volume] = [context.createOscillator(), context.createGain()];
    tone.frequency.value = hertz;
    volume.gain.setValueAtTime(chimeVolume, struckAt);
    volume.gain.exponentialRampToValueAtTime(chimeVolume * chimeEndShare, struckAt + chimeFadeS);
    tone.connect(volume).connect(context.destination);
    tone.start(struckAt);
    tone.stop(struckAt + chimeFadeS);
  }
}

/** How long sound takes to start where it is allowed to. */
const startUpMs = 1_000;

export function useSoundNeedsTouch(): boolean {
  useEffect(() => {
    const context = wakeAudio();
    const timer = setTimeout(() => useNeedsTouch.setState(context.state !== "running"), startUpMs);
    return () => clearTimeout(timer);
  }, []);
  return useNeedsTouch();
}
