// The browser's own elements, so give them standard SVG attributes only.
export const Svg = "svg";
export const Line = "line";
export const Path = "path";
export const Rect = "rect";
