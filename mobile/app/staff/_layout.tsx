import { Stack } from "expo-router";

import RequireRole from "@/components/navigation/RequireRole";
import { stackOptions } from "@/constants/navigation";

export default function StaffLayout() {
  return (
    <RequireRole of="staff">
      <Stack screenOptions={{ ...stackOptions, animation: "none" }} />
    </RequireRole>
  );
}
