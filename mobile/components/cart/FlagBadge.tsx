import type { LineFlag } from "@store-stamp/contract/menu/cart";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";

interface FlagBadgeProps {
  flag: LineFlag | null;
}

export default function FlagBadge({ flag }: FlagBadgeProps) {
  const { t } = useTranslation();
  return (
    flag && <Badge tone={flag === "repriced" ? "warn" : "danger"} label={t(`cart.flags.${flag}`)} />
  );
}
