import type { WaitCart } from "@store-stamp/contract/menu/cart";
import { isAvailable, totalOf } from "@store-stamp/contract/menu/pricing";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import { formatMoment, formatWon } from "@/utils/format";
import { shownName, shownOptions } from "@/utils/menuNames";
import { printTicket } from "@/utils/printTicket";

import { nameParty, nameTable } from "./kitchenText";

interface PrintTicketButtonProps {
  party: Pick<WaitCart, "queueNo" | "partySize" | "table" | "items" | "note">;
  compact?: boolean;
  className?: string;
}

/** Draws nothing in the phone app, which has no print dialog. */
export default function PrintTicketButton({ party, compact, className }: PrintTicketButtonProps) {
  const { t } = useTranslation();
  if (!printTicket) return null;
  const { table, note, items } = party;
  const print = () =>
    printTicket?.({
      heading: [nameParty(party), table ? nameTable(table) : ""],
      facts: [t("wait.people", { count: party.partySize }), formatMoment(Date.now())],
      note,
      dishes: items
        .filter(({ qty }) => qty > 0)
        .map((line) => ({
          name: shownName(line),
          options: shownOptions(line).join(" · "),
          count: line.flag && !isAvailable(line) ? t(`cart.flags.${line.flag}`) : `× ${line.qty}`,
          isLeftOut: !isAvailable(line),
        })),
      total: [t("cart.total"), formatWon(totalOf(items))],
    });
  const label = `${nameParty(party)} ${t("kitchen.print")}`;
  return compact ? (
    <IconButton icon="print-outline" label={label} onPress={print} />
  ) : (
    <Button
      variant="secondary"
      size="medium"
      icon="print-outline"
      className={className}
      label={t("kitchen.print")}
      aria-label={label}
      onPress={print}
    />
  );
}
