import RequireRole from "@/components/navigation/RequireRole";
import FirstSteps from "@/components/owner/FirstSteps";

export default function FirstStepsRoute() {
  return (
    <RequireRole of="owner">
      <FirstSteps />
    </RequireRole>
  );
}
