import { cancelAsk } from "@store-stamp/contract/devices/asks";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { namedAmount } from "@/components/keypad/keypadText";
import PadHint from "@/components/keypad/PadHint";
import Button from "@/components/ui/Button";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useCounterTablet } from "@/hooks/devices/useCounterTablet";
import { type Till, useSale } from "@/hooks/keypad/useSale";
import { hasBegun } from "@/store/sale";
import { formatBalance, formatWon } from "@/utils/format";

const looks = {
  open: { icon: "hourglass-outline" },
  declined: { icon: "close", tone: "neutral" },
  refused: { icon: "alert-circle-outline", tone: "danger" },
  lapsed: { icon: "time-outline", tone: "warn" },
} as const;

/** How long an outcome stays that needs nothing of staff. */
const outcomeMs = 20_000;

/** The outcome that staff have moved on from. It outlasts the component, which each sale replaces. */
const useDealtWith = create<string | null>(() => null);

interface AskStatusProps {
  till: Till;
  compact: boolean;
  /** What shows while there is nothing to tell. */
  children: ReactNode;
}

/** What has become of the amount that was last sent to the counter tablet. */
export default function AskStatus({ till, compact, children }: AskStatusProps) {
  const { t } = useTranslation();
  // This comes and goes while staff type, and `AskButton` keeps the reply fresh meanwhile.
  const { tablet } = useCounterTablet(true, Infinity);
  const cancel = useApiMutation(cancelAsk);
  const ask = tablet?.ask;
  const isTyping = useSale(till, (sale) => Boolean(ask) && hasBegun(sale));
  const outcome = ask && ask.state !== "open" ? `${ask.id} ${ask.state}` : undefined;
  const fades = ask?.state === "earned" || ask?.state === "declined";
  const isDealtWith = useDealtWith() === outcome;
  useEffect(() => {
    if (!outcome || !(isTyping || fades)) return;
    const timer = setTimeout(() => useDealtWith.setState(outcome), isTyping ? 0 : outcomeMs);
    return () => clearTimeout(timer);
  }, [outcome, isTyping, fades]);
  if (!tablet || !ask || isTyping || isDealtWith) return children;

  const { id, state, type, amount, earned } = ask;
  if (earned) {
    return (
      <PadHint
        compact={compact}
        icon="checkmark"
        title={t("keypad.earned", { amount: namedAmount(type, earned.delta) })}
        message={`${earned.maskedPhone} · ${formatBalance(type, earned.balance)} · ${tablet.name}`}
      />
    );
  }
  if (state === "cancelled" || state === "earned") return children;
  const about = `${type === "point" ? formatWon(amount) : namedAmount(type, amount)} · ${tablet.name}`;
  const label = t("devices.ask.cancelling", { about });
  // With both a message and a button, a tablet's card would grow and move what is below it.
  const isOnButton = state === "open" && !compact;
  return (
    <PadHint
      {...looks[state]}
      compact={compact}
      title={t(`devices.ask.${state}`)}
      message={isOnButton ? undefined : about}
    >
      {state === "open" ? (
        <Button
          variant="secondary"
          size="small"
          label={isOnButton ? label : t("common.cancel")}
          aria-label={label}
          loading={cancel.isPending}
          onPress={() => cancel.mutate({ params: { id: tablet.id, askId: id } }, { label })}
        />
      ) : undefined}
    </PadHint>
  );
}
