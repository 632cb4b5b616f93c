import SignInsScreen from "@/components/devices/SignInsScreen";
import RequireRole from "@/components/navigation/RequireRole";

export default function SignInsRoute() {
  return (
    <RequireRole of="customer">
      <SignInsScreen />
    </RequireRole>
  );
}
