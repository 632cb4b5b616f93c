import { useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/ui/IconButton";
import Screen, { type ScreenProps } from "@/components/ui/Screen";
import TitleHeader from "@/components/ui/TitleHeader";
import { useOwnStore } from "@/hooks/useOwnStore";

import UnlockSheet from "./UnlockSheet";

/** The frame of a screen that faces customers: the store's name, and the way out by PIN. */
export default function LockedScreen({ children, ...screen }: Omit<ScreenProps, "header">) {
  const { t } = useTranslation();
  const [unlocking, setUnlocking] = useState(false);
  const header = (
    <TitleHeader
      title={useOwnStore().data?.name ?? t("common.appName")}
      action={
        <IconButton
          icon="lock-closed-outline"
          label={t("locked.unlock")}
          onPress={() => setUnlocking(true)}
        />
      }
    />
  );
  return (
    <Screen wide header={header} {...screen}>
      {children}
      {unlocking && <UnlockSheet onClose={() => setUnlocking(false)} />}
    </Screen>
  );
}
