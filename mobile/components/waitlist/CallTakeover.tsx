import { noShowFrom } from "@store-stamp/contract/waitlist/wait";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import IconDisc from "@/components/ui/IconDisc";
import { usableData } from "@/components/ui/QueryState";
import Takeover from "@/components/ui/Takeover";
import Text from "@/components/ui/Text";
import { useWait } from "@/hooks/waitlist/useWait";
import { useWaitAction } from "@/hooks/waitlist/useWaitAction";

import { spellDeadline } from "./waitText";

interface CallTakeoverProps {
  waitId: string;
}

/** Covers whatever screen of the wait is open, once for each call. What is below stays as it was. */
export default function CallTakeover({ waitId }: CallTakeoverProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wait = usableData(useWait(waitId));
  const answer = useWaitAction("answer", waitId);
  const [dismissedCall, setDismissedCall] = useState<string>();

  if (wait?.state !== "called" || wait.onMyWay || wait.viewer === "staff") return null;
  const call = `${wait.calledAt} ${wait.queueNo} ${wait.calls}`;
  if (call === dismissedCall) return null;
  const dismiss = () => setDismissedCall(call);

  return (
    <Takeover label={t("wait.call.title")} onClose={dismiss}>
      <View
        className="flex-1 bg-brand"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="items-end p-3">
          <IconButton icon="close" variant="onDark" label={t("common.close")} onPress={dismiss} />
        </View>
        <ScrollView tabIndex={0} contentContainerClassName="grow justify-center">
          <View className="items-center gap-3 px-6">
            <IconDisc icon="notifications" large />
            <Text variant="title" color="surface" role="heading" className="pt-2 text-center">
              {t("wait.call.title")}
            </Text>
            <Text variant="plain" color="surface" className="text-9xl font-bold leading-tight">
              {wait.queueNo}
            </Text>
            {Date.parse(wait.now) < noShowFrom(wait.calledAt ?? wait.now) && (
              <Text variant="section" color="surface" className="text-center">
                {t("wait.call.deadline", { time: spellDeadline(wait) })}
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
          <Banner tone="danger" message={answer.error?.message} />
          {wait.viewer === "party" ? (
            <Button
              variant="soft"
              icon="walk-outline"
              label={t("wait.call.onMyWay")}
              loading={answer.isPending}
              onPress={() => answer.run(wait)}
            />
          ) : (
            <Button variant="soft" label={t("common.confirm")} onPress={dismiss} />
          )}
        </View>
      </View>
    </Takeover>
  );
}
