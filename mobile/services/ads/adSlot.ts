import type { ComponentType } from "react";

import PlaceholderAd from "@/components/home/PlaceholderAd";

/** A source of ads. An operator who has one implements this and assigns it below. */
export interface AdSlot {
  /** Fills the width that it is given, and draws nothing when it has no ad. */
  Banner: ComponentType;
}

export const adSlot: AdSlot = { Banner: PlaceholderAd };
