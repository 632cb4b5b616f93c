import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import { useCounterLayout } from "@/hooks/keypad/useCounterLayout";

import DoubleTodaySheet from "./DoubleTodaySheet";

interface DoubleTodayButtonProps {
  rule: RuleNow;
}

/** In the keypad's header. It shows the promotion that is running, or starts today's. */
export default function DoubleTodayButton({ rule }: DoubleTodayButtonProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { promotion } = rule;
  const button = {
    icon: promotion ? "flash" : "flash-outline",
    label: promotion
      ? t("promotions.running", { multiplier: promotion.multiplier })
      : t("promotions.double.action"),
    onPress: () => setOpen(true),
  } as const;
  return (
    <>
      {useCounterLayout() === "phone" ? (
        <IconButton {...button} variant={promotion ? "primary" : "outline"} />
      ) : (
        <Button {...button} variant={promotion ? "primary" : "ghost"} size="small" />
      )}
      {open && <DoubleTodaySheet running={promotion} onClose={() => setOpen(false)} />}
    </>
  );
}
