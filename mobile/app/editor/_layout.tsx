import { Stack } from "expo-router";

import RequireRole from "@/components/navigation/RequireRole";
import { stackOptions } from "@/constants/navigation";

export default function EditorLayout() {
  return (
    <Stack
      screenOptions={stackOptions}
      screenLayout={({ children }) => <RequireRole of="editor">{children}</RequireRole>}
    />
  );
}
