import { useLocalSearchParams } from "expo-router";

import MenuBoard from "@/components/menu/MenuBoard";

export default function WaitMenuRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MenuBoard waitId={id} />;
}
