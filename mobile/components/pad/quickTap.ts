/** Phones already press a key as the finger lifts. */
export function quickTap(_onPress: () => void): object {
  return {};
}
