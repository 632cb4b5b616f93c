import { linkSubjectId } from "@store-stamp/contract/links";
import { router } from "expo-router";
import { useEffect } from "react";

import BrokenWaitLink from "@/components/waitlist/BrokenWaitLink";
import { useFragmentToken } from "@/hooks/auth/useFragmentToken";
import { keepWaitLink } from "@/store/waitLinks";

/** Keeps the link's token on the device and opens the wait's own screens. */
export default function WaitLinkRoute() {
  const token = useFragmentToken();
  const id = token && linkSubjectId(token);
  useEffect(() => {
    if (!token || !id) return;
    keepWaitLink(token);
    router.replace(`/wait/${id}`);
  }, [token, id]);
  return id ? null : <BrokenWaitLink />;
}
