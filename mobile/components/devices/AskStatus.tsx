import { cancelAsk } from "@store-stamp/contract/devices/asks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { namedAmount } from "@/components/keypad/keypadText";
import PadHint from "@/components/keypad/PadHint";
import Button from "@/components/ui/Button";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useCounterTablet } from "@/hooks/devices/useCounterTablet";
import { formatBalance, formatWon } from "@/utils/format";

const looks = {
  open: { icon: "hourglass-outline" },
  declined: { icon: "close", tone: "neutral" },
  lapsed: { icon: "time-outline", tone: "warn" },
} as const;

interface AskStatusProps {
  compact: boolean;
  /** What shows while there is nothing to tell. */
  children: ReactNode;
}

/** What has become of the amount that was last sent to the counter tablet. */
export default function AskStatus({ compact, children }: AskStatusProps) {
  const { t } = useTranslation();
  const { tablet } = useCounterTablet();
  const cancel = useApiMutation(cancelAsk);
  if (!tablet?.ask) return children;

  const { id, state, type, amount, earned } = tablet.ask;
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
  return (
    <PadHint {...looks[state]} compact={compact} title={t(`devices.ask.${state}`)} message={about}>
      {state === "open" ? (
        <Button
          variant="secondary"
          size="small"
          label={t("common.cancel")}
          aria-label={label}
          loading={cancel.isPending}
          onPress={() => cancel.mutate({ params: { id: tablet.id, askId: id } }, { label })}
        />
      ) : undefined}
    </PadHint>
  );
}
