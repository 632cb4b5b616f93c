import UnpaidCarts from "@/components/orders/UnpaidCarts";
import { useSessionUpkeep } from "@/hooks/auth/useSessionUpkeep";
import { useDuty } from "@/hooks/duty/useDuty";
import { useLateOrders } from "@/hooks/orders/useLateOrders";

/** A component of its own, so that its work never redraws the navigator. */
export default function SessionUpkeep() {
  useSessionUpkeep();
  useLateOrders();
  useDuty();
  return <UnpaidCarts />;
}
