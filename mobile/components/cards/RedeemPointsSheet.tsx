import { pointsToUse } from "@store-stamp/contract/loyalty/cardEndpoints";
import { maxPurchaseWon } from "@store-stamp/contract/loyalty/rule";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import ConfirmSheet from "@/components/ui/ConfirmSheet";
import NumberField from "@/components/ui/NumberField";
import PillSelector from "@/components/ui/PillSelector";
import Summary from "@/components/ui/Summary";
import { useFormField } from "@/hooks/form/useFormField";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { formatPoints } from "@/utils/format";

import type { SpendSheetProps } from "./RedeemSheet";

const roundAmounts = [1_000, 5_000];

export default function RedeemPointsSheet({
  card,
  wording,
  isFixed,
  onSpend,
  ...sheet
}: SpendSheetProps) {
  const { t } = useTranslation();
  const most = Math.min(card.balance, maxPurchaseWon);
  const tooMany = t("cards.redeem.tooMany", { points: formatPoints(most) });
  const form = useSchemaForm(
    z.object({ points: z.number(tooMany).max(most, tooMany).pipe(pointsToUse) }),
    { points: NaN },
  );
  const points = useFormField({ control: form.control, name: "points" });
  const spent = pointsToUse.max(most).safeParse(points.value).data ?? 0;

  return (
    <ConfirmSheet
      {...sheet}
      open
      title={t("cards.redeem.point")}
      message={t("cards.redeem.pointHelp")}
      confirmLabel={t("cards.redeem.confirm")}
      {...wording}
      onConfirm={isFixed ? () => onSpend({}) : form.handleSubmit((body) => onSpend(body))}
    >
      <NumberField {...points} label={t("cards.redeem.points")} unit="P" readOnly={isFixed} />
      {!isFixed && (
        <PillSelector
          role="radio"
          layout="fill"
          label={t("cards.redeem.quickAmounts")}
          options={[
            ...roundAmounts
              .filter((value) => value < most)
              .map((value) => ({ value, label: formatPoints(value) })),
            { value: most, label: `${t("cards.redeem.all")} ${formatPoints(most)}` },
          ]}
          value={points.value}
          onChange={points.onChange}
        />
      )}
      <Summary lines={[[t("cards.redeem.left.point"), formatPoints(card.balance - spent)]]} />
    </ConfirmSheet>
  );
}
