import { useState } from "react";

import { appearMs, type AppearProps, staggerMs } from "@/constants/motion";

const keyframes: Record<NonNullable<AppearProps["motion"]>, Keyframe[]> = {
  fade: [{ opacity: 0, transform: "translateY(-12px)" }, {}],
  land: [
    { opacity: 0, transform: "scale(1.8) rotate(-20deg)" },
    { opacity: 1, transform: "scale(0.9)", offset: 0.6 },
    {},
  ],
};

/** The browser animates this by itself, which keeps Reanimated out of the first download. */
export default function Appear({ order = 0, motion = "fade", children }: AppearProps) {
  const [animateOnce] = useState(() => (element: HTMLElement | null) => {
    if (matchMedia("(prefers-reduced-motion: reduce)").matches) return;
    element?.animate(keyframes[motion], {
      duration: appearMs,
      delay: order * staggerMs,
      easing: "ease-out",
      fill: "backwards",
    });
  });
  return (
    <div ref={animateOnce} className="flex flex-col empty:hidden">
      {children}
    </div>
  );
}
