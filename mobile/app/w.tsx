import { router } from "expo-router";
import { useEffect } from "react";

import OpenedLink from "@/components/navigation/OpenedLink";
import BrokenWaitLink from "@/components/waitlist/BrokenWaitLink";
import { keepWaitLink } from "@/store/waitLinks";

/** Keeps the link's token on the device and opens the wait's own screens. */
function EnterWait({ token, id }: { token: string; id: string }) {
  useEffect(() => {
    keepWaitLink(token);
    router.replace(`/wait/${id}`);
  }, [token, id]);
  return null;
}

export default function WaitLinkRoute() {
  return <OpenedLink broken={<BrokenWaitLink />}>{(link) => <EnterWait {...link} />}</OpenedLink>;
}
