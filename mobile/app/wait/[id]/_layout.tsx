import { Stack, useLocalSearchParams } from "expo-router";

import WaitAccess from "@/components/waitlist/WaitAccess";
import { stackOptions } from "@/constants/navigation";

/** Every screen of a wait opens by sign-in or by link alike. */
export default function WaitLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WaitAccess key={id} waitId={id}>
      <Stack screenOptions={stackOptions} />
    </WaitAccess>
  );
}
