import { useLocalSearchParams } from "expo-router";

import RequireRole from "@/components/navigation/RequireRole";
import OrderStatus from "@/components/orders/OrderStatus";

export default function OrderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireRole of="customer">
      <OrderStatus key={id} id={id} />
    </RequireRole>
  );
}
