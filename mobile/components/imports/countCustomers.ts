import { groupDigits } from "@store-stamp/contract/language";

import { i18n } from "@/services/i18n";

export function countCustomers(count: number): string {
  return i18n.t("imports.customers", { count, amount: groupDigits(count) });
}
