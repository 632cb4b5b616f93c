import ReportScreen from "@/components/report/ReportScreen";
import RequireRole from "@/components/navigation/RequireRole";

export default function ReportRoute() {
  return (
    <RequireRole of="owner">
      <ReportScreen />
    </RequireRole>
  );
}
