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
  compact: boolean;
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
        className={`min-h-14 flex-row items-center gap-2 rounded-2xl border px-3 ${soft} ${line}`}
      >
        <Icon name={icon} size={18} color={iconColor} />
        <Text variant="caption" color={text} numberOfLines={2} className="flex-1">
          {message}
        </Text>
        {writes.length > 1 && <Badge tone="neutral" label={String(writes.length)} />}
        <Icon name="chevron-forward" size={18} color={iconColor} />
      </Touchable>
      <Sheet open={isOpen} title={t("writes.title")} onClose={close}>
        {tray}
      </Sheet>
    </View>
  );
}
