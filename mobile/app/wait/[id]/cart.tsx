import { useLocalSearchParams } from "expo-router";

import CartScreen from "@/components/cart/CartScreen";
import { useWait } from "@/hooks/waitlist/useWait";

export default function WaitCartRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CartScreen waitId={id} wait={useWait(id).data} />;
}
