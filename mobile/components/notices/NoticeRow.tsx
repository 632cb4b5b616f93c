import type { Notice } from "@store-stamp/contract/notices/notice";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import IconDisc from "@/components/ui/IconDisc";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { noticeKinds } from "@/constants/noticeKinds";
import { formatMoment } from "@/utils/format";

interface NoticeRowProps {
  notice: Notice;
  isNew: boolean;
}

export default function NoticeRow({ notice, isNew }: NoticeRowProps) {
  const { t } = useTranslation();
  const { icon, href } = noticeKinds[notice.kind];
  return (
    <Touchable onPress={() => router.push(href(notice.subjectId))} className="flex-row gap-3 py-3">
      <IconDisc icon={icon} tone={isNew ? "brand" : "neutral"} />
      <View className="flex-1 gap-0.5">
        <View className="min-h-6 flex-row items-center gap-2">
          <Text variant="caption" className="flex-1">
            {t(`notices.kinds.${notice.kind}`)} · {formatMoment(notice.createdAt)}
          </Text>
          {isNew && <Badge label={t("notices.new")} />}
        </View>
        <Text>{notice.body}</Text>
      </View>
    </Touchable>
  );
}
