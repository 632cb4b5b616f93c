import { lockTablet } from "@store-stamp/contract/auth/lockedTablet";
import type { Href } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import PinPad from "@/components/pad/PinPad";
import Button from "@/components/ui/Button";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSwapObstacle } from "@/hooks/locked/useSwapObstacle";
import { lastPin } from "@/store/lastPin";
import { startLockedSession } from "@/store/session";

function NewPin({ destination }: { destination: Href }) {
  const { t } = useTranslation();
  const [{ first, differed }, setTry] = useState({ first: "", differed: false });
  const obstacle = useSwapObstacle();
  const lock = useApiMutation(lockTablet, {
    onSuccess: (reply) => startLockedSession(reply, destination),
  });

  function take(pin: string) {
    lock.reset();
    setTry({ first: first ? "" : pin, differed: first !== "" && first !== pin });
    if (pin === first) lock.mutate({ body: { pin } });
  }

  const samePin = lastPin();
  const disabled = obstacle !== undefined || lock.isPending;
  return (
    <>
      {samePin && (
        <Button
          label={t("locked.samePin")}
          disabled={disabled}
          onPress={() => lock.mutate({ body: { pin: samePin } })}
        />
      )}
      <PinPad
        label={t(first || lock.isPending ? "locked.pinAgain" : "locked.newPin")}
        error={obstacle ?? lock.error?.message ?? (differed ? t("locked.pinsDiffer") : undefined)}
        disabled={disabled}
        onEntered={take}
      />
    </>
  );
}

interface LockSheetProps {
  open: boolean;
  onClose: () => void;
  /** The screen under `/locked` that the tablet shows until it is unlocked. */
  destination: Href;
}

/** Asks for a new PIN twice, then locks the tablet to face customers. */
export default function LockSheet({ destination, ...sheet }: LockSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t("locked.lockTitle")}>
      <Text color="muted">{t("locked.lockHelp")}</Text>
      <NewPin destination={destination} />
    </Sheet>
  );
}
