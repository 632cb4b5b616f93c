import { useLateOrders } from "@/hooks/useLateOrders";
import { useSessionUpkeep } from "@/hooks/useSessionUpkeep";

/** A component of its own, so that its work never redraws the navigator. */
export default function SessionUpkeep() {
  useSessionUpkeep();
  useLateOrders();
  return null;
}
