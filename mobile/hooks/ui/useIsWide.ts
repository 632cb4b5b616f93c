import { useWindowDimensions } from "react-native";

/** Tailwind's `md`. */
const tabletWidth = 768;

/** Whether there is room for two columns. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= tabletWidth;
}

/** Tailwind's `lg`: a tablet on its side. */
export function useIsRoomy(): boolean {
  return useWindowDimensions().width >= 1024;
}
