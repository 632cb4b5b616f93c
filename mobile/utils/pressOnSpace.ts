/** Phones already press a focused control on Space. */
export function pressOnSpace(_onPress: () => void): object {
  return {};
}
