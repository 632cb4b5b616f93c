import type { Notice } from "@store-stamp/contract/notices/notice";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Appear from "@/components/ui/Appear";
import IconButton from "@/components/ui/IconButton";
import IconDisc from "@/components/ui/IconDisc";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { noticeKinds } from "@/constants/noticeKinds";
import { usePushes } from "@/hooks/notices/usePushes";
import { queryClient } from "@/services/api/queryClient";
import { localNotifier } from "@/services/notifier/localNotifier";
import { useUser } from "@/store/session";
import { announce } from "@/utils/announce";

const shownForMs = 6_000;

function LatestPush() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [notice, setNotice] = useState<Notice | null>(null);

  usePushes(localNotifier, (push) => {
    setNotice(push);
    announce(push.body);
    // Only what is on screen loads again now, which includes whatever the push is about.
    void queryClient.invalidateQueries();
  });

  useEffect(() => {
    const timer = setTimeout(() => setNotice(null), shownForMs);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { icon, href } = noticeKinds[notice.kind];
  const open = () => {
    setNotice(null);
    router.navigate(href(notice.subjectId));
  };

  return (
    <View
      role="region"
      aria-label={t("notices.new")}
      className="absolute w-full max-w-xl self-center px-3"
      style={{ top: top + 8 }}
    >
      <Appear key={notice.id}>
        <View className="flex-row items-center rounded-3xl bg-ink pr-1">
          <Touchable onPress={open} className="flex-1 flex-row items-center gap-3 p-3">
            <IconDisc icon={icon} />
            <Text variant="caption" color="surface" numberOfLines={4} className="flex-1">
              {notice.body}
            </Text>
          </Touchable>
          <IconButton
            icon="close"
            variant="onDark"
            label={t("common.close")}
            onPress={() => setNotice(null)}
          />
        </View>
      </Appear>
    </View>
  );
}

/** Shows each push over whatever screen is open. A change of user starts it afresh. */
export default function NoticeBanner() {
  const user = useUser();
  return user && <LatestPush key={user.id} />;
}
