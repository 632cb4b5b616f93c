import { useArrivalChime } from "@/hooks/duty/useArrivals";

/** A component of its own, so that its polling never redraws the navigator. */
export default function ArrivalChime() {
  useArrivalChime();
  return null;
}
