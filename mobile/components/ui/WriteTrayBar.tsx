import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { tones } from "@/constants/tones";
import { type TrayWrite, useTrayWrites } from "@/hooks/api/useTrayWrites";
import { useIsWide } from "@/hooks/ui/useIsWide";

import Badge from "./Badge";
import Icon from "./Icon";
import Sheet from "./Sheet";
import Text from "./Text";
import Touchable from "./Touchable";
import { writeLook } from "./writeLook";
import WriteTray from "./WriteTray";

interface WriteTrayBarProps {
  actionFor?: (write: TrayWrite, close: () => void) => ReactNode;
}

/** One bar for a header, which opens the tray, on a screen where the tray itself would move keys. */
export default function WriteTrayBar({ actionFor }: WriteTrayBarProps) {
  const { t } = useTranslation();
  const writes = useTrayWrites();
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  const worst = writes.find(({ state }) => state !== "settled") ?? writes[0];
  if (!worst) {
    if (isOpen) close();
    return null;
  }
  const { tone, icon, message } = writeLook(worst);
  const { soft, line, text, icon: iconColor } = tones[tone];
  return (
    <View role={tone === "danger" ? "alert" : "status"}>
      <Touchable
        onPress={() => setOpen(true)}
        className={`flex-row items-center gap-1.5 rounded-2xl border px-2 ${soft} ${line}`}
      >
        {writes.length > 1 ? (
          <Badge tone={tone} label={String(writes.length)} />
        ) : (
          <Icon name={icon} size={18} color={iconColor} />
        )}
        <Text
          variant={isWide ? "label" : "tag"}
          color={text}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          {message}
        </Text>
      </Touchable>
      <Sheet open={isOpen} title={t("writes.title")} onClose={close}>
        <WriteTray whole actionFor={(write) => actionFor?.(write, close)} />
      </Sheet>
    </View>
  );
}
