import type { DOMAttributes } from "react";

import { useTap } from "@/hooks/ui/useTap";
import { noteOtherKey, type Point } from "@/services/tapGuard";

import type { TouchableProps } from "./Touchable";

/**
 * Presses a key as the finger lifts. The browser's click comes later, and not at all when two
 * thumbs overlap. A mouse, a keyboard and a screen reader still click.
 */
function tapOnLift(tap: (place: Point | null) => void): DOMAttributes<HTMLElement> {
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
      const finger = event.changedTouches[0];
      tap(finger ? { x: finger.clientX, y: finger.clientY } : null);
    },
  };
}

// On the window, since Tab and Escape may be pressed with the focus on no control.
addEventListener(
  "keydown",
  ({ key }) => {
    if (key !== "Enter" && key !== " ") noteOtherKey();
  },
  { capture: true },
);

/** The browser's own button. Its `Pressable` loses overlapping touches, and Space on a checkbox. */
export default function Touchable({
  className = "",
  onPress,
  repeats,
  meaning,
  isKey,
  ...rest
}: TouchableProps) {
  const tap = useTap({ onPress, repeats, meaning: rest["aria-label"] ?? meaning });
  return (
    <button
      type="button"
      // A click that the keyboard made has a count of nought.
      onClick={({ detail, clientX: x, clientY: y }) => tap(detail === 0 ? "enter" : { x, y })}
      onKeyDown={(event) => event.repeat && event.key === "Enter" && event.preventDefault()}
      {...(isKey && tapOnLift(tap))}
      className={`touchable min-h-11 min-w-11 ${isKey ? "" : "enabled:active:opacity-70"} ${className}`}
      {...rest}
    />
  );
}
