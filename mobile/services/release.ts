/** A phone app carries its screens with it, and gets a new release from its store. */
export function followReleases(_mayReload: () => boolean): () => void {
  return () => {};
}
