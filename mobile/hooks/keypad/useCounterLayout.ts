import { useWindowDimensions } from "react-native";

const tabletShortSide = 600;

/** A phone on its side is as wide as a tablet, but has no room for a tablet's keys. */
export function useCounterLayout(): "phone" | "upright" | "sideways" {
  const { width, height } = useWindowDimensions();
  if (Math.min(width, height) < tabletShortSide) return "phone";
  return width > height ? "sideways" : "upright";
}
