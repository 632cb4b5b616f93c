import type { ColorName } from "./colors";

export type Tone = "brand" | "warn" | "danger" | "neutral";

interface ToneStyle {
  text: ColorName;
  icon: ColorName;
  soft: string;
  tint: string;
  line: string;
}

/** How badges, banners and icon discs show a meaning. */
export const tones: Record<Tone, ToneStyle> = {
  brand: {
    text: "brand",
    icon: "brand-bright",
    soft: "bg-brand-soft",
    tint: "bg-brand-tint",
    line: "border-brand-line",
  },
  warn: {
    text: "warn",
    icon: "warn",
    soft: "bg-warn-soft",
    tint: "bg-warn-tint",
    line: "border-warn-line",
  },
  danger: {
    text: "danger",
    icon: "danger",
    soft: "bg-danger-soft",
    tint: "bg-danger-tint",
    line: "border-danger-line",
  },
  neutral: { text: "muted", icon: "muted", soft: "bg-fill", tint: "bg-fill", line: "border-line" },
};
