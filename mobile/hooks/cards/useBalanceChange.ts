import type { Card } from "@store-stamp/contract/loyalty/card";
import { useEffect, useState } from "react";

import { i18n } from "@/services/i18n";
import { announce } from "@/utils/announce";
import { formatBalance } from "@/utils/format";

/** The balance before its latest change on screen. Each change is announced. */
export function useBalanceChange({ balance, type, storeName }: Card): number {
  const [seen, setSeen] = useState({ before: balance, now: balance });
  if (seen.now !== balance) setSeen({ before: seen.now, now: balance });

  useEffect(() => {
    if (seen.before === seen.now) return;
    announce(
      i18n.t("cards.balanceNow", { store: storeName, balance: formatBalance(type, seen.now) }),
    );
  }, [seen, storeName, type]);

  return seen.before;
}
