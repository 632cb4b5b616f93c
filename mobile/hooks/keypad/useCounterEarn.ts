import { earn } from "@store-stamp/contract/loyalty/counterEndpoints";
import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";
import { privacyVersion } from "@store-stamp/contract/privacy";
import { useTranslation } from "react-i18next";

import { namedAmount } from "@/components/keypad/keypadText";
import { refresh } from "@/services/api/queryClient";
import { enqueue, openInputsTo } from "@/services/writes/queue";
import type { Write } from "@/services/writes/write";
import { amountOf, type EarnCheck, type Earned, type FoundCustomer, hasBegun } from "@/store/sale";
import { announce } from "@/utils/announce";
import { formatChange } from "@/utils/format";

import { useCounterLayout } from "./useCounterLayout";
import { isFirstEarn } from "./useCustomerLookup";
import type { Till } from "./useSale";

/** The look-up cannot know of an earn that is still on its way, so the device is asked too. */
function repeatCheckFor({ customer, who }: FoundCustomer): EarnCheck | null {
  const hasOpenEarn = openInputsTo(earn).some(({ body }) => {
    if (body.phone === undefined) return body.customerId === customer.customerId;
    // Of a customer who was chosen, the device knows only the last four digits.
    return body.phone.endsWith("phone" in who ? who.phone : customer.maskedPhone.slice(-4));
  });
  if (hasOpenEarn) return "open";
  return customer.justEarned ? "repeat" : null;
}

/** An earn ends its sale at once, so that the next customer need not wait for the reply. */
export function useCounterEarn({ store, dispatch }: Till, rule: RuleNow) {
  const { t } = useTranslation();
  const layout = useCounterLayout();

  function send({ customer, who }: FoundCustomer, confirmed?: EarnCheck): void {
    const { maskedPhone } = customer;
    const amount = amountOf(store.getState());
    const body = {
      ...{ ...who, amount, ruleVersion: rule.version, promotionId: rule.promotion?.id },
      ...(isFirstEarn(customer) && { privacyVersion }),
    };
    function onOutcome({ state, reply, settledLateAt }: Write) {
      if (state === "refused") void refresh(["rule", "store"]);
      // The tray tells of a late answer. By now the receipt is someone else's.
      if (state !== "settled" || settledLateAt) return;
      const earned = reply as Earned;
      dispatch({ type: "earned", earned, maskedPhone });
      announce(t("keypad.earned", { amount: namedAmount(earned.type, earned.delta) }));
    }
    dispatch({ type: "earning" });
    enqueue(
      earn,
      { body },
      {
        label: `${maskedPhone} ${formatChange(earnedBy(rule, amount))}`,
        // Staff have confirmed a second earn, so it must not pass for a retry of the first.
        isAnother: confirmed === "open" || confirmed === "repeat",
        onOutcome,
      },
    );
  }

  return {
    /** Earns the sale's amount, or asks first. */
    earnFor(found: FoundCustomer): void {
      if (earnedBy(rule, amountOf(store.getState())) === 0) return;
      // Only a tablet on its side has room for the whole privacy text beside the keys.
      const hasShownPrivacyText = layout === "sideways" && hasBegun(store.getState());
      const needsPrivacyText = isFirstEarn(found.customer) && !hasShownPrivacyText;
      const check = repeatCheckFor(found) ?? (needsPrivacyText ? "consent" : null);
      if (check) dispatch({ type: "goTo", step: { name: "checking", found, check } });
      else send(found);
    },
    confirm(): void {
      const { step } = store.getState();
      if (step.name === "checking") send(step.found, step.check);
    },
  };
}
