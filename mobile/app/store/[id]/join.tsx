import { useLocalSearchParams } from "expo-router";

import RequireRole from "@/components/navigation/RequireRole";
import JoinForm from "@/components/waitlist/JoinForm";

export default function JoinRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireRole of="customer">
      <JoinForm key={id} storeId={id} />
    </RequireRole>
  );
}
