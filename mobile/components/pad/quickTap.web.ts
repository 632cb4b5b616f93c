import type { DOMAttributes } from "react";

/**
 * Presses a key as the finger lifts. The browser's click comes later, and not at all when two
 * thumbs overlap. A mouse, a keyboard and a screen reader still click.
 */
export function quickTap(onPress: () => void): DOMAttributes<HTMLElement> {
  return {
    onTouchStart: ({ currentTarget: key }) => key.setAttribute("data-held", ""),
    // The touch has turned into a scroll.
    onPointerCancel: ({ currentTarget: key }) => key.removeAttribute("data-held"),
    onTouchEnd(event) {
      const key = event.currentTarget;
      const isTap = key.hasAttribute("data-held") && !key.hasAttribute("disabled");
      key.removeAttribute("data-held");
      if (!isTap || !event.cancelable) return;
      event.preventDefault();
      onPress();
    },
  };
}
