import { useLayoutEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { guarded, noteChange, tapRadius } from "@/services/tapGuard";

/**
 * Covers the place of the last tap, so that a second one reaches nothing: no field, backdrop or
 * handle either. It goes last in each layer that fills the window.
 */
export default function TapShield() {
  useLayoutEffect(() => noteChange(), []);
  const { place } = useStore(guarded);
  if (place === null || place === "enter") return null;
  const size = 2 * tapRadius;
  return (
    <View
      aria-hidden
      testID="tap-shield"
      onStartShouldSetResponder={() => true}
      className="absolute z-50 rounded-full web:touch-none web:select-none"
      style={{ left: place.x - tapRadius, top: place.y - tapRadius, width: size, height: size }}
    />
  );
}
