import ExportScreen from "@/components/imports/ExportScreen";
import RequireRole from "@/components/navigation/RequireRole";

export default function ExportRoute() {
  return (
    <RequireRole of="owner">
      <ExportScreen />
    </RequireRole>
  );
}
