/** Every colour of the app. Tailwind's classes (`bg-brand`) and icons' colours both come from here. */
export const colors = {
  ground: "#f6f7f9",
  surface: "#ffffff",
  fill: "#f4f4f5",
  line: "#e4e4e7",
  outline: "#d4d4d8",
  faint: "#71717a",
  muted: "#52525b",
  ink: "#18181b",
  scrim: "#00000080",
  /** Dark enough for text, and to carry white text. `brand-bright` is for icons and borders. */
  brand: "#15803d",
  "brand-bright": "#16a34a",
  "brand-line": "#bbf7d0",
  "brand-tint": "#dcfce7",
  "brand-soft": "#f0fdf4",
  warn: "#92400e",
  "warn-bright": "#d97706",
  "warn-line": "#fde68a",
  "warn-tint": "#fef3c7",
  "warn-soft": "#fffbeb",
  danger: "#b91c1c",
  "danger-line": "#fecaca",
  "danger-tint": "#fee2e2",
  "danger-soft": "#fef2f2",
} as const;

export type ColorName = keyof typeof colors;
