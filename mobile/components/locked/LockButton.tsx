import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import { useCounterLayout } from "@/hooks/keypad/useCounterLayout";

import LockSheet from "./LockSheet";

/** Turns the keypad to face customers. */
export default function LockButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const button = {
    icon: "lock-closed-outline",
    label: t("locked.faceCustomers"),
    onPress: () => setOpen(true),
  } as const;
  return (
    <>
      {useCounterLayout() === "sideways" ? (
        <Button {...button} variant="ghost" size="small" />
      ) : (
        <IconButton {...button} />
      )}
      <LockSheet open={open} destination="/locked" onClose={() => setOpen(false)} />
    </>
  );
}
