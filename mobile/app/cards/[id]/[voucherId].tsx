import { useLocalSearchParams } from "expo-router";

import VoucherDetail from "@/components/cards/VoucherDetail";
import RequireRole from "@/components/navigation/RequireRole";

export default function VoucherRoute() {
  const { id, voucherId } = useLocalSearchParams<{ id: string; voucherId: string }>();
  return (
    <RequireRole of="customer">
      <VoucherDetail cardId={id} voucherId={voucherId} />
    </RequireRole>
  );
}
