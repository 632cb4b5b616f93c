import { ctx as routes } from "expo-router/_ctx";

/** How long the first screen has the network to itself. */
const firstScreenMs = 1_500;

/**
 * Fetches the code of every screen, or of one folder of `app/`, in the background, so that each
 * still opens offline. Returns a way to call it off.
 */
export function preloadScreens(folder = ""): () => void {
  const screens = routes.keys().filter((path) => path.startsWith(`./${folder}`));
  const timer = setTimeout(() => {
    Promise.all(screens.map(routes)).then(
      () => performance.mark("screens-preloaded"),
      // The code is asked for again when it is needed.
      () => {},
    );
  }, firstScreenMs);
  return () => clearTimeout(timer);
}
