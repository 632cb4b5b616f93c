import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";

let player: AudioPlayer | undefined;

async function play(): Promise<void> {
  // The shop's music, often from this very device, goes on.
  await setAudioModeAsync({ interruptionMode: "mixWithOthers" });
  player ??= createAudioPlayer(require("../assets/chime.wav"));
  await player.seekTo(0);
  player.play();
}

/** A short ding-dong. It never fails: the screen always shows the same news. */
export function chime(): void {
  play().catch(() => {});
}

/** Whether a chime would be silent until someone touches the screen, as happens in a browser. */
export function useSoundNeedsTouch(): boolean {
  return false;
}
