import type { ReactNode } from "react";

export const appearMs = 450;
export const staggerMs = 80;

export interface AppearProps {
  /** Its place among those that appear together. */
  order?: number;
  /** `fade` comes in downward, as sections do. `land` drops into place, as a stamp does. */
  motion?: "fade" | "land";
  children: ReactNode;
}
