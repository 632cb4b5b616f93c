/** For a modal. A phone's screen reader finds its own way back, and scrolls nothing. */
export function useFocusReturn(): void {}
