import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import Icon from "@/components/ui/Icon";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { writeLook } from "@/components/ui/writeLook";
import WriteTray from "@/components/ui/WriteTray";
import { tones } from "@/constants/tones";
import { useTrayWrites } from "@/hooks/api/useTrayWrites";
import type { Till } from "@/hooks/keypad/useSale";

import EnterAgainButton from "./EnterAgainButton";

interface KeypadTrayProps {
  till: Till;
  /** A phone has no room for the tray without moving the keys, so it shows one bar that opens it. */
  compact?: boolean;
}

export default function KeypadTray({ till, compact }: KeypadTrayProps) {
  const { t } = useTranslation();
  const writes = useTrayWrites();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const tray = (
    <WriteTray
      whole={compact}
      actionFor={(write) => <EnterAgainButton {...{ till, write }} onDone={close} />}
    />
  );
  if (!compact) return tray;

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
          variant="tag"
          color={text}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          {message}
        </Text>
      </Touchable>
      <Sheet open={isOpen} title={t("writes.title")} onClose={close}>
        {tray}
      </Sheet>
    </View>
  );
}
