import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const tag = "on duty";

/** Keeps the screen lit, where the device agrees. Returns a way to let it sleep again. */
export function keepAwake(): () => void {
  activateKeepAwakeAsync(tag).catch(() => {});
  return () => void deactivateKeepAwake(tag).catch(() => {});
}
