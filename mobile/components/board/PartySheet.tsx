import type { BoardParty } from "@store-stamp/contract/waitlist/line";
import { maxPartySize, noShowFrom } from "@store-stamp/contract/waitlist/wait";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Sheet from "@/components/ui/Sheet";
import Stepper from "@/components/ui/Stepper";

import ActionButton from "./ActionButton";
import { whyCallIsUnheard } from "./boardViews";
import { useHost, useServerNow } from "./hostContext";
import { forParty, spellClock, spellStay, spellTable } from "./partyText";

type NoShowButtonProps = Omit<ComponentProps<typeof ActionButton>, "action"> & { calledAt: string };

function NoShowButton({ calledAt, ...button }: NoShowButtonProps) {
  const { t } = useTranslation();
  const leftMs = noShowFrom(calledAt) - useServerNow();
  const countdown = leftMs > 0 ? t("board.noShowIn", { time: spellClock(leftMs) }) : undefined;
  return (
    <ActionButton
      {...button}
      action="noshow"
      variant="danger"
      label={countdown}
      disabled={leftMs > 0}
    />
  );
}

interface PartySheetProps {
  party: BoardParty;
  onClose: () => void;
  onTable: () => void;
  /** The party's picks, where the board has no room to show them beside the line. */
  children?: ReactNode;
}

/** Everything a host can do to one party. */
export default function PartySheet({ party, onClose, onTable, children }: PartySheetProps) {
  const { t } = useTranslation();
  const { now, actions } = useHost();
  const partySize = actions.sizeOf(party);
  const on = { party, onDone: onClose };
  const half = { ...on, className: "flex-1" };
  const isCalled = party.state === "called";
  const unheard = whyCallIsUnheard(party);
  const tableButton = (label: string) => (
    <Button variant="secondary" size="medium" icon="grid-outline" label={label} onPress={onTable} />
  );

  const buttons = party.endedAt ? (
    <ActionButton {...on} action="restore" variant="secondary" size="large" />
  ) : (
    <View className="flex-row gap-2">
      <ActionButton
        {...half}
        action={isCalled ? "call" : "seat"}
        variant="secondary"
        size="large"
      />
      <ActionButton {...half} action={isCalled ? "seat" : "call"} size="large" />
    </View>
  );

  return (
    <Sheet
      open
      title={`${t("wait.number", { number: party.queueNo })} · ${t("wait.people", { count: partySize })}`}
      subtitle={`${party.maskedPhone || t("board.noPhone")} · ${spellStay(party, now)}`}
      onClose={onClose}
      footer={buttons}
    >
      <Banner tone="warn" message={unheard && t(`board.unheard.${unheard}Help`)} />
      {children}
      {party.state === "seated" &&
        tableButton(party.table ? spellTable(party.table) : t("board.table.set"))}
      {!party.endedAt && (
        <>
          <Stepper
            label={t("wait.partySize")}
            min={1}
            max={maxPartySize}
            value={partySize}
            onChange={(count) =>
              actions.resize(party, count, forParty(party, t("wait.people", { count })))
            }
          />
          {tableButton(t("board.table.seatAt"))}
          <View className="flex-row gap-2">
            <ActionButton
              {...half}
              action={party.postponed ? "undoPostpone" : "postpone"}
              variant="secondary"
            />
            <ActionButton {...half} action="cancel" variant="danger" />
          </View>
          {isCalled && party.calledAt && <NoShowButton {...on} calledAt={party.calledAt} />}
        </>
      )}
    </Sheet>
  );
}
