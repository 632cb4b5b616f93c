import { getMe, updateMe } from "@store-stamp/contract/auth/endpoints";
import { pollMs } from "@store-stamp/contract/notices/endpoints";
import { useEffect } from "react";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOnline } from "@/hooks/api/useOnline";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { settleWrites } from "@/services/api/durableWrites";
import { refreshSessionUser, useSession } from "@/store/session";
import { preloadScreens } from "@/utils/preloadScreens";

const allScreens = /./;
const customerScreens = /^(?!(staff|locked|editor)\/)/;

/** The background work of a sign-in: the user's role and language, and unanswered writes. */
export function useSessionUpkeep(): void {
  const { token, user } = useSession();
  const online = useOnline();
  const language = useLanguage();

  const { data: me } = useApiQuery(getMe, user && {});
  useEffect(() => me && refreshSessionUser(me), [me]);

  // Notices are written in the language that the server has for the user.
  const { mutate: saveSettings } = useApiMutation(updateMe, { refreshes: [getMe] });
  const languageDiffers = me !== undefined && me.language !== language;
  useEffect(() => {
    if (languageDiffers && online) saveSettings({ body: { language } });
  }, [languageDiffers, language, online, saveSettings]);

  useEffect(() => {
    if (!token) return;
    void settleWrites();
    const timer = setInterval(settleWrites, pollMs);
    return () => clearInterval(timer);
  }, [token, online]);

  const screens = user?.role === "customer" ? customerScreens : allScreens;
  useEffect(
    () => (token && online ? preloadScreens(screens) : undefined),
    [token, online, screens],
  );
}
