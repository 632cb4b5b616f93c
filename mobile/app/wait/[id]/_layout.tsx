import { Stack, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import WaitAccess from "@/components/waitlist/WaitAccess";
import { stackOptions } from "@/constants/navigation";
import { preloadScreens } from "@/utils/preloadScreens";

/** Every screen of a wait opens by sign-in or by link alike. */
export default function WaitLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  useEffect(() => preloadScreens(/^wait\//), []);
  return (
    <WaitAccess key={id} waitId={id}>
      <Stack screenOptions={stackOptions} />
    </WaitAccess>
  );
}
