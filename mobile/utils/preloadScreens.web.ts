import { ctx as routes } from "expo-router/_ctx";

import { afterFirstScreen } from "./afterFirstScreen";

/** Fetches every screen's code in the background, so that each still opens offline. */
export function preloadScreens(): () => void {
  return afterFirstScreen(async () => {
    await Promise.all(routes.keys().map(routes));
    performance.mark("screens-preloaded");
  });
}
