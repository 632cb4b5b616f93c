import { useLocalSearchParams } from "expo-router";

import CardDetail from "@/components/cards/CardDetail";
import RequireRole from "@/components/navigation/RequireRole";

export default function CardRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireRole of="customer">
      <CardDetail key={id} id={id} />
    </RequireRole>
  );
}
