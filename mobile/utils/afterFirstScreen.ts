const firstScreenMs = 1_500;

/** Fetches code once the screen has had the network to itself. Returns a way to call it off. */
export function afterFirstScreen(load: () => Promise<unknown>): () => void {
  // If it fails, the code is asked for again when it is needed.
  const timer = setTimeout(() => load().catch(() => {}), firstScreenMs);
  return () => clearTimeout(timer);
}
