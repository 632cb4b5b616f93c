import { useLocalSearchParams } from "expo-router";

import CartScreen from "@/components/cart/CartScreen";

export default function StoreCartRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CartScreen storeId={id} />;
}
