import type { KeyboardEvent } from "react";

/** react-native-web presses only buttons on Space, but it is the key for choices too. */
export function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " ") return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
