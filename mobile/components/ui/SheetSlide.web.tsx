import { useState } from "react";

import SheetHandle from "./SheetHandle";
import type { SheetSlideProps } from "./SheetSlide";

export { View as SlideArea } from "react-native";

/** How far down the handle must be let go for the sheet to close. */
const closingPull = 80;

/** The browser slides this by itself, which keeps Reanimated and the gesture handler out of it. */
export default function SheetSlide({ onClose, children }: SheetSlideProps) {
  const [drag, setDrag] = useState<{ from: number; to: number }>();
  const pull = drag ? Math.max(0, drag.to - drag.from) : 0;

  return (
    <div
      className={`pointer-events-auto mt-auto motion-safe:animate-rise ${drag ? "" : "motion-safe:transition-transform"}`}
      style={{ transform: `translateY(${pull}px)` }}
    >
      <div
        className="cursor-grab touch-none select-none"
        onPointerDown={({ currentTarget, pointerId, clientY }) => {
          currentTarget.setPointerCapture(pointerId);
          setDrag({ from: clientY, to: clientY });
        }}
        onPointerMove={({ clientY }) => setDrag((held) => held && { ...held, to: clientY })}
        onPointerUp={({ clientY }) => {
          if (drag && clientY - drag.from >= closingPull) onClose();
        }}
        onLostPointerCapture={() => setDrag(undefined)}
      >
        <SheetHandle />
      </div>
      {children}
    </div>
  );
}
