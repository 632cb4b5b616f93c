import ImportScreen from "@/components/imports/ImportScreen";
import RequireRole from "@/components/navigation/RequireRole";

export default function ImportRoute() {
  return (
    <RequireRole of="owner">
      <ImportScreen />
    </RequireRole>
  );
}
