import { earn } from "@store-stamp/contract/loyalty/counterEndpoints";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import type { Till } from "@/hooks/keypad/useSale";
import { endpointName, type InputOf } from "@/services/api/client";
import { forgetWrite } from "@/services/writes/queue";
import type { Write } from "@/services/writes/write";

interface EnterAgainButtonProps {
  till: Till;
  write: Write;
  onDone?: () => void;
}

/** A refused earn returns to the keys only when asked: by then they may be the next customer's. */
export default function EnterAgainButton({ till, write, onDone }: EnterAgainButtonProps) {
  const { t } = useTranslation();
  if (endpointName(write.endpoint) !== endpointName(earn)) return null;
  const { phone, customerId, amount } = (write.input as InputOf<typeof earn>).body;
  return (
    <Button
      variant="ghost"
      size="small"
      label={t("keypad.enterAgain")}
      aria-label={`${write.label} ${t("keypad.enterAgain")}`}
      onPress={() => {
        till.dispatch({ type: "enteredAgain", phone, customerId, amount });
        forgetWrite(write.key);
        onDone?.();
      }}
    />
  );
}
