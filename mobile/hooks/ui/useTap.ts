import { useLayoutEffect, useState } from "react";

import { noteChange, type Place, takeTap } from "@/services/tapGuard";

export interface TapProps {
  onPress: () => void;
  /** Takes every tap, however quick: a digit, a stepper, "add one more". */
  repeats?: boolean;
  /** What a tap does now, if that can change and `aria-label` does not say. */
  meaning?: string;
}

/** A control's `onPress`, behind the guard against double taps. */
export function useTap({ onPress, repeats, meaning }: TapProps): (place: Place | null) => void {
  const [control] = useState(() => ({}));
  const watched = repeats ? null : meaning;
  useLayoutEffect(() => () => noteChange(control), [control, watched]);
  return (place) => {
    if (takeTap(place, { control, repeats })) onPress();
  };
}
