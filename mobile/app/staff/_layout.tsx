import { Stack } from "expo-router";

import ArrivalChime from "@/components/duty/ArrivalChime";
import RequireRole from "@/components/navigation/RequireRole";
import { stackOptions } from "@/constants/navigation";

// Around each screen and not the stack, where the address to come back to would be only /staff.
export default function StaffLayout() {
  return (
    <>
      <Stack
        screenOptions={{ ...stackOptions, animation: "none" }}
        screenLayout={({ children }) => <RequireRole of="staff">{children}</RequireRole>}
      />
      <ArrivalChime />
    </>
  );
}
