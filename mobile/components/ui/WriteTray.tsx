import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { type TrayWrite, useTrayWrites } from "@/hooks/api/useTrayWrites";
import { attempt, forgetWrite } from "@/services/writes/queue";
import { isForGood } from "@/services/writes/write";

import Banner from "./Banner";
import Button from "./Button";
import { writeLook } from "./writeLook";

interface WriteTrayProps {
  /** A screen's own way to deal with a refusal, as a small button. */
  actionFor?: (write: TrayWrite) => ReactNode;
  /** Only those made since then, for a sheet that covers the screen's tray. */
  since?: number;
  /** Takes all the height that it needs, where it has a sheet to itself. */
  whole?: boolean;
  className?: string;
  marginBottom?: number;
}

/** The writes that were refused or have no answer, wherever they were made. `Screen` has one. */
export default function WriteTray({
  actionFor,
  since,
  whole,
  className = "",
  marginBottom,
}: WriteTrayProps) {
  const { t } = useTranslation();
  const writes = useTrayWrites(since);
  if (writes.length === 0) return null;

  function bannerFor(write: TrayWrite) {
    const { key, state, error } = write;
    // An entry or an order may be given up only if the server itself keeps failing on it.
    const canDismiss = state !== "unsettled" || !isForGood(write) || Boolean(error?.status);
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
        {...writeLook(write)}
        action={state === "unsettled" ? retry : state === "refused" && actionFor?.(write)}
        onDismiss={canDismiss ? () => forgetWrite(key) : undefined}
      />
    );
  }

  return (
    <View
      role="region"
      aria-label={t("writes.title")}
      className={`${whole ? "" : "max-h-52"} ${className}`}
      style={{ marginBottom }}
    >
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="always">
        <View className="gap-2">{writes.map(bannerFor)}</View>
      </ScrollView>
    </View>
  );
}
