import { approveEarn } from "@store-stamp/contract/auth/lockedTablet";
import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import EarnButton from "@/components/keypad/EarnButton";
import StampsStepper from "@/components/keypad/StampsStepper";
import WonDigits from "@/components/keypad/WonDigits";
import DigitPad from "@/components/pad/DigitPad";
import PinPad from "@/components/pad/PinPad";
import Button from "@/components/ui/Button";
import SectionHeader from "@/components/ui/SectionHeader";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOnline } from "@/hooks/api/useOnline";
import { useCounterLayout } from "@/hooks/keypad/useCounterLayout";
import { useTill } from "@/hooks/keypad/useSale";
import type { DigitTarget } from "@/store/digitEntry";
import { amountOf } from "@/store/sale";
import { randomId } from "@/utils/randomId";

import type { Approval } from "./CustomerTurn";
import StepLayout from "./StepLayout";

interface ApprovalStepProps {
  rule: RuleNow;
  onApproved: (approval: Approval) => void;
  onCancel: () => void;
}

/** Staff set the amount, and their PIN has the server allow that one earn. */
export default function ApprovalStep({ rule, onApproved, onCancel }: ApprovalStepProps) {
  const { t } = useTranslation();
  const compact = useCounterLayout() === "phone";
  const online = useOnline();
  const till = useTill(rule.type);
  // Staff give only the amount here, so the keys never go to the number.
  const amountKeys: DigitTarget = {
    press(key) {
      till.dispatch({ type: "goTo", step: { name: "amount" } });
      till.press(key);
    },
    paste(text) {
      till.dispatch({ type: "goTo", step: { name: "amount" } });
      till.paste(text);
    },
  };
  const isPoints = rule.type === "point";
  const [typingWon, setTypingWon] = useState(isPoints);
  const [approvalId] = useState(randomId);
  const approve = useApiMutation(approveEarn, {
    onSuccess: (_, { body }) => onApproved({ id: approvalId, amount: body.amount }),
  });
  const toPin = () => setTypingWon(earnedBy(rule, amountOf(till.store.getState())) === 0);
  const ghost = { variant: "ghost", size: "medium" } as const;

  const about = (
    <>
      <SectionHeader
        title={t("locked.staffStep")}
        action={<Button {...ghost} label={t("common.cancel")} onPress={onCancel} />}
      />
      {!compact && <Text color="muted">{t("locked.staffHelp")}</Text>}
      {isPoints ? <WonDigits till={till} compact={compact} /> : <StampsStepper till={till} />}
      {isPoints && !typingWon && (
        <Button {...ghost} label={t("locked.changeAmount")} onPress={() => setTypingWon(true)} />
      )}
    </>
  );

  return (
    <StepLayout about={about}>
      {typingWon ? (
        <>
          <DigitPad entry={amountKeys} thousands large={!compact} onSubmit={toPin} />
          <EarnButton till={till} rule={rule} disabled={false} onPress={toPin} />
        </>
      ) : (
        <PinPad
          label={t("locked.enterPin")}
          large={!compact}
          error={approve.error?.message}
          disabled={!online || approve.isPending}
          onEntered={(pin) =>
            approve.mutate({ body: { pin, approvalId, amount: amountOf(till.store.getState()) } })
          }
        />
      )}
    </StepLayout>
  );
}
