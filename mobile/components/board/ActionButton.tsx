import type { BoardParty } from "@store-stamp/contract/waitlist/line";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import { useOnline } from "@/hooks/api/useOnline";
import type { HostAction } from "@/hooks/waitlist/useHostActions";

import { useHost } from "./hostContext";
import { forParty } from "./partyText";

type Look = Pick<ComponentProps<typeof Button>, "variant" | "size" | "className" | "disabled">;

interface ActionButtonProps extends Look {
  party: BoardParty;
  action: HostAction;
  label?: string;
  onDone?: () => void;
}

export default function ActionButton({
  party,
  action,
  label,
  disabled,
  onDone,
  ...look
}: ActionButtonProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { actions } = useHost();
  const name = t(`board.actions.${action === "call" && party.calls > 0 ? "callAgain" : action}`);
  return (
    <Button
      size="medium"
      {...look}
      label={label ?? name}
      aria-label={forParty(party, label ?? name)}
      loading={actions.isUnderWay(action, party.id)}
      disabled={disabled || !online}
      onPress={() => {
        actions.run(action, party, forParty(party, name));
        onDone?.();
      }}
    />
  );
}
