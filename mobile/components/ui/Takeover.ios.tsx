import { useEffect } from "react";
import { Keyboard } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import type { TakeoverProps } from "./Takeover";
import TapShield from "./TapShield";

/** iOS turns down a modal while a sheet's is open, and React Native never asks again. */
export default function Takeover({ children }: TakeoverProps) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {children}
      <TapShield />
    </FullWindowOverlay>
  );
}
