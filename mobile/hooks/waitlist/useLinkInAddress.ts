import { linkSubjectId } from "@store-stamp/contract/links";
import { router, useGlobalSearchParams, usePathname } from "expo-router";
import { useEffect } from "react";

import { keepWaitLink, useWaitLink } from "@/store/waitLinks";

/**
 * The wait's link, from the device or else from the address, where it is kept too: "open in another
 * browser" passes on nothing but the address, and a browser may block or drop its storage.
 */
export function useLinkInAddress(waitId: string, isWanted: boolean): string | null {
  const fragment = useGlobalSearchParams<{ "#"?: string }>()["#"];
  const isOnWait = usePathname().startsWith(`/wait/${waitId}`);
  const inAddress = fragment && linkSubjectId(fragment) === waitId ? fragment : null;
  const kept = useWaitLink(waitId);

  useEffect(() => {
    if (isOnWait && isWanted && inAddress) keepWaitLink(inAddress);
  }, [isOnWait, isWanted, inAddress]);

  useEffect(() => {
    if (!isOnWait || !isWanted || !kept || kept === inAddress) return;
    // On a cold start the router cannot change the address during the first render.
    const timer = setTimeout(() => router.setParams({ "#": kept }));
    return () => clearTimeout(timer);
  }, [isOnWait, isWanted, inAddress, kept]);
  return isWanted ? (kept ?? inAddress) : null;
}
