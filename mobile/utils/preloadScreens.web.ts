/** The same files that the router loads on demand, and so the same pieces of the bundle. */
const routes = require.context("../app", true, /\.tsx$/, "lazy");

/** How long the first screen has the network to itself. */
const firstScreenMs = 1_500;

/**
 * Fetches in the background the code of the screens whose path in `app/` matches, so that each
 * still opens offline. Returns a way to call it off.
 */
export function preloadScreens(wanted: RegExp): () => void {
  const screens = routes.keys().filter((path) => wanted.test(path.slice("./".length)));
  const timer = setTimeout(() => {
    Promise.all(screens.map(routes)).then(
      () => performance.mark("screens-preloaded"),
      // The code is asked for again when it is needed.
      () => {},
    );
  }, firstScreenMs);
  return () => clearTimeout(timer);
}
