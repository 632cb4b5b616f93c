import RequireRole from "@/components/navigation/RequireRole";
import RecoveryKeyScreen from "@/components/owner/RecoveryKeyScreen";

export default function RecoveryKeyRoute() {
  return (
    <RequireRole of="owner">
      <RecoveryKeyScreen />
    </RequireRole>
  );
}
