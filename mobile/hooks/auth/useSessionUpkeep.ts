import { getMe, updateMe } from "@store-stamp/contract/auth/endpoints";
import { useEffect } from "react";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOnline } from "@/hooks/api/useOnline";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { resumeWrites } from "@/services/writes/queue";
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
  const { mutate: saveSettings } = useApiMutation(updateMe, { background: true });
  const languageDiffers = me !== undefined && me.language !== language;
  useEffect(() => {
    if (languageDiffers && online) saveSettings({ body: { language } });
  }, [languageDiffers, language, online, saveSettings]);

  useEffect(() => void resumeWrites(), []);

  const screens = user?.role === "customer" ? customerScreens : allScreens;
  useEffect(
    () => (token && online ? preloadScreens(screens) : undefined),
    [token, online, screens],
  );
}
