import TeamScreen from "@/components/team/TeamScreen";
import RequireRole from "@/components/navigation/RequireRole";

export default function TeamRoute() {
  return (
    <RequireRole of="owner">
      <TeamScreen />
    </RequireRole>
  );
}
