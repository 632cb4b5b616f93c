import type { Wait } from "@store-stamp/contract/waitlist/wait";
import { router, usePathname } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "@/components/ui/Button";
import IconDisc from "@/components/ui/IconDisc";
import Takeover from "@/components/ui/Takeover";
import Text from "@/components/ui/Text";
import { useRinging } from "@/hooks/waitlist/useRinging";
import { useWaitAction } from "@/hooks/waitlist/useWaitAction";

import { spellDeadline } from "./waitText";

interface CallTakeoverProps {
  wait: Wait;
}

/** Covers the whole app and rings until the party answers. Key it by the call. */
export default function CallTakeover({ wait }: CallTakeoverProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const answer = useWaitAction("answer", wait.id);
  const [isAnswered, setAnswered] = useState(false);
  useRinging(!isAnswered);
  if (isAnswered) return null;

  const isParty = wait.viewer === "party";
  const deadline = spellDeadline(wait);
  function confirm() {
    if (isParty) answer.run(wait);
    setAnswered(true);
  }
  function seeOptions() {
    setAnswered(true);
    if (pathname !== `/wait/${wait.id}`) router.navigate(`/wait/${wait.id}`);
  }

  return (
    <Takeover label={t("wait.call.title")} onClose={seeOptions}>
      <View
        className="flex-1 bg-brand"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <ScrollView
          tabIndex={0}
          className="web:outline-none"
          contentContainerClassName="grow justify-center"
        >
          <View className="items-center gap-3 px-6">
            <IconDisc icon="notifications" large />
            <Text variant="title" color="surface" role="heading" className="pt-2 text-center">
              {t("wait.call.title")}
            </Text>
            <Text variant="plain" color="surface" className="text-9xl font-bold leading-tight">
              {wait.queueNo}
            </Text>
            {deadline && (
              <Text variant="section" color="surface" className="text-center">
                {deadline}
              </Text>
            )}
            <Text color="surface" className="text-center">
              {t("wait.call.help", { store: wait.storeName })}
              {"\n"}
              {t("wait.call.picksKept")}
            </Text>
          </View>
        </ScrollView>
        <View className="w-full max-w-xl gap-3 self-center p-5">
          <Button
            variant="soft"
            icon={isParty ? "walk-outline" : undefined}
            label={t(isParty ? "wait.call.onMyWay" : "common.confirm")}
            onPress={confirm}
          />
          {isParty && <Button size="medium" label={t("wait.call.notNow")} onPress={seeOptions} />}
        </View>
      </View>
    </Takeover>
  );
}
