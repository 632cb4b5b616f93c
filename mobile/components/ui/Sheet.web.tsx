import { lazy, Suspense, useEffect } from "react";

import { afterFirstScreen } from "@/utils/afterFirstScreen";

import type { SheetProps } from "./Sheet";

// The panel brings Reanimated and the gesture handler, which no first screen needs.
const loadPanel = () => import("./SheetPanel");
const SheetPanel = lazy(loadPanel);

export default function Sheet({ open, ...panel }: SheetProps) {
  useEffect(() => afterFirstScreen(loadPanel), []);
  return <Suspense>{open && <SheetPanel {...panel} />}</Suspense>;
}
