import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { attempt, forgetWrite } from "@/services/writes/queue";
import { isForGood, useWrites, type Write } from "@/services/writes/write";

import Banner from "./Banner";
import Button from "./Button";

const looks = {
  unsettled: { tone: "warn", icon: "sync-outline" },
  unknown: { tone: "danger", icon: "help-circle-outline" },
  settled: { tone: "brand", icon: "checkmark-circle-outline" },
  refused: { tone: "danger", icon: "alert-circle-outline" },
} as const;

function isNews({ shownBy, state, settledLateAt }: Write): boolean {
  if (shownBy !== "tray" || state === "sending") return false;
  return state !== "settled" || settledLateAt !== undefined;
}

interface WriteTrayProps {
  /** A screen's own way to deal with a refusal, as a small button. */
  actionFor?: (write: Write) => ReactNode;
  /** Only those made since then, for a sheet that covers the screen's tray. */
  since?: number;
  className?: string;
  marginBottom?: number;
}

/** The writes that were refused or have no answer, wherever they were made. `Screen` has one. */
export default function WriteTray({
  actionFor,
  since = 0,
  className = "",
  marginBottom,
}: WriteTrayProps) {
  const { t } = useTranslation();
  const inView = useIsFocused();
  const news = useWrites(
    useShallow(({ writes }) => writes.filter((write) => write.madeAt >= since && isNews(write))),
  );
  if (!inView || news.length === 0) return null;

  function bannerFor(write: Write) {
    const { key, state, label, error } = write;
    if (state === "sending") return null;
    // An entry or an order may be given up only if the server itself keeps failing on it.
    const canDismiss = state !== "unsettled" || !isForGood(write) || Boolean(error?.status);
    const reason = state !== "unsettled" || error?.status ? error?.message : "";
    const retry = (
      <Button
        variant="ghost"
        size="small"
        label={t("common.retry")}
        onPress={() => void attempt(key)}
      />
    );
    return (
      <Banner
        key={key}
        {...looks[state]}
        message={t(`writes.${state}`, { label, reason }).trim()}
        action={state === "unsettled" ? retry : state === "refused" && actionFor?.(write)}
        onDismiss={canDismiss ? () => forgetWrite(key) : undefined}
      />
    );
  }

  return (
    <View
      role="region"
      aria-label={t("writes.title")}
      className={`max-h-48 ${className}`}
      style={{ marginBottom }}
    >
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="always">
        <View className="gap-2">{[...news].reverse().map(bannerFor)}</View>
      </ScrollView>
    </View>
  );
}
