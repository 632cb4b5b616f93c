import type { Card, LedgerEntry } from "@store-stamp/contract/loyalty/card";
import { listLedger } from "@store-stamp/contract/loyalty/cardEndpoints";
import type { CounterCustomer } from "@store-stamp/contract/loyalty/counterEndpoints";
import { canRedeem } from "@store-stamp/contract/loyalty/terms";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import BalanceCard from "@/components/cards/BalanceCard";
import LedgerList from "@/components/cards/LedgerList";
import CardQrSheet from "@/components/devices/CardQrSheet";
import CounterRedeemSheet from "@/components/keypad/CounterRedeemSheet";
import RedeemButton from "@/components/keypad/RedeemButton";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Text from "@/components/ui/Text";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useOnline } from "@/hooks/api/useOnline";
import { useUser } from "@/store/session";

import AdjustSheet from "./AdjustSheet";
import MoveSheet from "./MoveSheet";
import UndoSheet from "./UndoSheet";

interface CardHistoryProps {
  card: Card & { maskedPhone: string };
  customer: CounterCustomer;
  /** Above the card, scrolling with it. */
  children: ReactNode;
}

/** One of a customer's cards, with everything that staff and the owner can do to it. */
export default function CardHistory({ card, customer, children }: CardHistoryProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const isOwner = useUser()?.isOwner ?? false;
  const ledger = useApiPages(listLedger, { params: { id: card.id } }, { poll: true });
  const [sheet, setSheet] = useState<"qr" | "redeem" | "adjust" | "move" | LedgerEntry | null>(
    null,
  );
  const [outcome, setOutcome] = useState<string | null>(null);
  const onClose = () => setSheet(null);

  const ownerButton = { variant: "secondary", size: "small", className: "grow" } as const;
  const undoOf = (entry: LedgerEntry) =>
    online && (entry.undoableBy === "staff" || (isOwner && entry.undoableBy === "owner"))
      ? () => setSheet(entry)
      : undefined;

  return (
    <>
      <LedgerList ledger={ledger} type={card.type} actionOf={undoOf}>
        {children}
        <BalanceCard card={card} />
        {/* Beside the buttons that lead to it, since the top may be scrolled away. */}
        <Banner message={outcome} onDismiss={() => setOutcome(null)} />
        {canRedeem(card) && <RedeemButton card={card} onRedeem={() => setSheet("redeem")} />}
        <Button
          variant="secondary"
          size="small"
          icon="qr-code-outline"
          label={t("devices.card.title")}
          disabled={!online}
          onPress={() => setSheet("qr")}
        />
        {isOwner && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              {...ownerButton}
              icon="create-outline"
              label={t("customers.adjust.title")}
              disabled={!online}
              onPress={() => setSheet("adjust")}
            />
            <Button
              {...ownerButton}
              icon="swap-horizontal"
              label={t("customers.move.title")}
              disabled={!online}
              onPress={() => setSheet("move")}
            />
          </View>
        )}
        <Text variant="caption">{t(isOwner ? "customers.ownerHelp" : "customers.staffHelp")}</Text>
      </LedgerList>
      {sheet === "qr" && (
        <CardQrSheet cardId={card.id} maskedPhone={card.maskedPhone} onClose={onClose} />
      )}
      {sheet === "redeem" && <CounterRedeemSheet {...{ card, onClose }} onRedeemed={setOutcome} />}
      {sheet === "adjust" && <AdjustSheet {...{ card, onClose }} />}
      {sheet === "move" && (
        <MoveSheet {...{ card, customer, ledger, onClose }} onMoved={setOutcome} />
      )}
      {sheet && typeof sheet === "object" && (
        <UndoSheet
          entry={{ ...sheet, type: card.type, maskedPhone: card.maskedPhone }}
          asksReason={isOwner}
          onClose={onClose}
        />
      )}
    </>
  );
}
