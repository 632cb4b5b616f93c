import { lockTablet } from "@store-stamp/contract/auth/lockedTablet";
import type { Href } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSwapObstacle } from "@/hooks/locked/useSwapObstacle";
import { lastPin } from "@/store/lastPin";
import { startLockedSession } from "@/store/session";

import NewPinPad from "./NewPinPad";

function NewPin({ destination }: { destination: Href }) {
  const { t } = useTranslation();
  const obstacle = useSwapObstacle();
  const lock = useApiMutation(lockTablet, {
    onSuccess: (reply) => startLockedSession(reply, destination),
  });
  const lockWith = (pin: string) => lock.mutate({ body: { pin, onFirstUse: true } });

  const samePin = lastPin();
  return (
    <>
      {samePin && (
        <Button
          label={t("locked.samePin")}
          disabled={obstacle !== undefined || lock.isPending}
          onPress={() => lockWith(samePin)}
        />
      )}
      <NewPinPad
        error={obstacle ?? lock.error?.message}
        disabled={obstacle !== undefined}
        isSending={lock.isPending}
        onTyped={lock.reset}
        onChosen={lockWith}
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
