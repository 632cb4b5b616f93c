/** A phone's bundle already holds every screen. */
export const preloadScreens: (wanted: RegExp) => () => void = () => () => {};
