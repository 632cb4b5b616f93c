import { signOut } from "@store-stamp/contract/auth/endpoints";
import { unlockTablet } from "@store-stamp/contract/auth/lockedTablet";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import PinPad from "@/components/pad/PinPad";
import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSwapObstacle } from "@/hooks/locked/useSwapObstacle";
import { rememberPin } from "@/store/lastPin";
import { endSession, unlockSession, useDevice } from "@/store/session";

interface UnlockSheetProps {
  onClose: () => void;
}

export default function UnlockSheet({ onClose }: UnlockSheetProps) {
  const { t } = useTranslation();
  const [forgot, setForgot] = useState(false);
  const isPaired = useDevice() !== null;
  const obstacle = useSwapObstacle();
  const unlock = useApiMutation(unlockTablet, {
    onSuccess(signedIn, { body }) {
      unlockSession(signedIn);
      rememberPin(body.pin);
    },
  });
  const leave = useApiMutation(signOut, { onSuccess: endSession, onError: endSession });

  if (forgot && isPaired) {
    return (
      <Sheet open title={t("locked.forgotPin")} onClose={onClose}>
        <Text color="muted">{t("locked.askOwnerForPin")}</Text>
      </Sheet>
    );
  }
  if (forgot) {
    return (
      <ConfirmSheet
        open
        destructive
        title={t("locked.signOutTitle")}
        message={obstacle ?? t("locked.signOutHelp")}
        confirmLabel={t("locked.signOut")}
        loading={leave.isPending}
        disabled={obstacle !== undefined}
        onConfirm={() => leave.mutate({})}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet open title={t("locked.unlock")} onClose={onClose}>
      <PinPad
        label={t("locked.enterPin")}
        error={obstacle ?? unlock.error?.message}
        disabled={obstacle !== undefined || unlock.isPending}
        onEntered={(pin) => unlock.mutate({ body: { pin, onFirstUse: true } })}
      />
      <Button
        variant="ghost"
        size="medium"
        label={t("locked.forgotPin")}
        onPress={() => setForgot(true)}
      />
    </Sheet>
  );
}
