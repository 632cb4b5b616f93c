import DevicesScreen from "@/components/devices/DevicesScreen";
import RequireRole from "@/components/navigation/RequireRole";

export default function DevicesRoute() {
  return (
    <RequireRole of="owner">
      <DevicesScreen />
    </RequireRole>
  );
}
