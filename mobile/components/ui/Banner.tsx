import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { type Tone, tones } from "@/constants/tones";

import Icon, { type IconName } from "./Icon";
import IconButton from "./IconButton";
import Text from "./Text";

interface BannerProps {
  /** Nothing is drawn without one, so `message={save.error?.message}` needs no condition. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** At the right: a small button or a figure. */
  action?: ReactNode;
  onDismiss?: () => void;
}

export default function Banner({
  message,
  title,
  tone = "brand",
  icon,
  action,
  onDismiss,
}: BannerProps) {
  const { t } = useTranslation();
  const isAlert = tone === "danger";

  // A browser speaks an alert by its role, and ignores this call. Phones need it.
  useEffect(() => {
    if (isAlert && message) AccessibilityInfo.announceForAccessibility(message);
  }, [isAlert, message]);

  if (!message) return null;
  const { soft, line, text, icon: iconColor } = tones[tone];
  return (
    <View
      role={isAlert ? "alert" : "status"}
      className={`flex-row items-center gap-2.5 rounded-2xl border pl-3.5 ${onDismiss ? "pr-1" : "pr-3.5"} ${soft} ${line}`}
    >
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      {/* The action drops below the message rather than squeezing it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2.5">
        <View className="shrink grow basis-32 py-3">
          {title ? (
            <Text variant="label" color={text}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={text}>
            {message}
          </Text>
        </View>
        {action}
      </View>
      {onDismiss && (
        <IconButton icon="close" variant="ghost" label={t("common.close")} onPress={onDismiss} />
      )}
    </View>
  );
}
