import { getMe, updateMe } from "@store-stamp/contract/auth/endpoints";
import { checkTablet } from "@store-stamp/contract/devices/endpoints";
import { useEffect } from "react";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOnline } from "@/hooks/api/useOnline";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { keepLive } from "@/services/live/socket";
import { resumeWrites } from "@/services/writes/queue";
import { refreshSessionUser, useSession } from "@/store/session";
import { preloadScreens } from "@/utils/preloadScreens";

const allScreens = /./;
const customerScreens = /^(?!(staff|locked|editor)\/)/;

/** A tablet whose sign-in has been ended clears its screen within five seconds. */
const tabletCheckMs = 3_000;

/** The background work of a sign-in: the user's role and language, and unanswered writes. */
export function useSessionUpkeep(): void {
  const { token, user } = useSession();
  const online = useOnline();
  const language = useLanguage();

  const { data: me } = useApiQuery(getMe, user && {});
  useEffect(() => me && refreshSessionUser(me), [me]);

  useApiQuery(checkTablet, token && !user ? {} : null, { poll: tabletCheckMs });

  // Notices are written in the language that the server has for the user.
  const { mutate: saveSettings } = useApiMutation(updateMe, { background: true });
  const languageDiffers = me !== undefined && me.language !== language;
  useEffect(() => {
    if (languageDiffers && online) saveSettings({ body: { language } });
  }, [languageDiffers, language, online, saveSettings]);

  useEffect(() => void resumeWrites(), []);
  useEffect(() => keepLive(), []);

  const screens = user?.role === "customer" ? customerScreens : allScreens;
  useEffect(
    () => (token && online ? preloadScreens(screens) : undefined),
    [token, online, screens],
  );
}
