import type { Voucher } from "@store-stamp/contract/loyalty/card";

import { i18n } from "@/services/i18n";
import { formatMoment, formatPoints } from "@/utils/format";

export function voucherTitle({
  type,
  amount,
  rewardText,
}: Pick<Voucher, "type" | "amount" | "rewardText">): string {
  return type === "stamp" ? rewardText : formatPoints(amount);
}

/** What became of a voucher, or null while it waits to be used. */
export function voucherOutcome({ state, usedAt }: Voucher): string | null {
  if (state === "void") return i18n.t("cards.voucher.voided");
  return usedAt && i18n.t("cards.voucher.usedAt", { moment: formatMoment(usedAt) });
}
