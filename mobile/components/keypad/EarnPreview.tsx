import { groupDigits } from "@store-stamp/contract/language";
import type { CounterCustomer } from "@store-stamp/contract/loyalty/counterEndpoints";
import { blankCard, canRedeem, earnedBy, reachedBy } from "@store-stamp/contract/loyalty/terms";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import StampGrid from "@/components/cards/StampGrid";
import RegularNote from "@/components/customers/RegularNote";
import PrivacyText from "@/components/pad/PrivacyText";
import { offerName } from "@/components/promotions/promotionText";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import Text from "@/components/ui/Text";
import { isFirstEarn } from "@/hooks/keypad/useCustomerLookup";
import { useSale } from "@/hooks/keypad/useSale";
import { amountOf } from "@/store/sale";
import { formatBalance, formatDay, formatPoints } from "@/utils/format";

import type { Redeemable } from "./CounterRedeemSheet";
import type { CustomerViewProps } from "./CustomerCard";
import type { WaitingVoucher } from "./HandOverSheet";
import { ruleSummary, visitLine } from "./keypadText";
import RedeemButton from "./RedeemButton";

/** Two of these fit above the figure on a phone, within the height that the card always has. */
const tightLine = "leading-[17px]";

interface EarnPreviewProps extends CustomerViewProps {
  customer: CounterCustomer;
}

/** The customer's card as it is, and as this earn would leave it. */
export default function EarnPreview({
  customer,
  till,
  rule,
  look,
  compact,
  isEarning,
}: EarnPreviewProps) {
  const { t } = useTranslation();
  const amount = useSale(till, amountOf);
  const { type } = rule;
  const { customerId, cards, maskedPhone, name, memo, waitingVouchers } = customer;
  const card = cards.find((held) => held.type === type);
  const terms = card ?? blankCard(rule);
  const before = terms.balance;
  const adding = isEarning ? earnedBy(rule, amount) : 0;
  const after = type === "stamp" ? String(before + adding) : formatPoints(before + adding);

  const mayEarn = customerId === null ? undefined : { customerId, maskedPhone };
  const onRedeem = (held: Redeemable) =>
    till.dispatch({ type: "goTo", step: { name: "redeeming", card: held, mayEarn } });
  const onHandOver = (voucher: WaitingVoucher) =>
    till.dispatch({ type: "goTo", step: { name: "handingOver", voucher, mayEarn } });

  const isNew = customerId === null;
  const redeemable = cards.filter(canRedeem);
  const badge = customer.justEarned ? (
    <Badge tone="warn" label={t("keypad.justEarned")} />
  ) : (
    reachedBy({ ...terms, balance: before + adding }, adding) && (
      <Badge label={t(`keypad.reaches.${type}`)} />
    )
  );
  // A phone has room for one button, and a customer with a voucher has come for that.
  const vouchersShown = compact ? waitingVouchers.slice(0, 1) : waitingVouchers;
  const actions = (
    <>
      {vouchersShown.map((voucher) => (
        <Button
          key={voucher.id}
          variant="soft"
          size={compact ? "small" : "medium"}
          icon={compact ? undefined : "ticket-outline"}
          label={t("keypad.voucher.named", { code: voucher.code })}
          onPress={() => onHandOver({ ...voucher, maskedPhone })}
        />
      ))}
      {!(compact && vouchersShown.length > 0) &&
        redeemable.map((held) => (
          <RedeemButton key={held.id} card={{ ...held, maskedPhone }} {...{ compact, onRedeem }} />
        ))}
    </>
  );
  const hasActions = redeemable.length + waitingVouchers.length > 0;
  // On a phone this row keeps its height, or the keys below would move: points may take two lines.
  const compactFigure = type === "point" ? "strong" : "heading";

  return (
    <>
      {!compact && <RegularNote customer={customer} lines={2} />}
      <View aria-live="polite">
        {compact && (name || memo) ? (
          <Text variant="label" numberOfLines={1} className={tightLine}>
            {name && `${name} `}
            <Text variant="plain" color="warn">
              {memo}
            </Text>
          </Text>
        ) : null}
        <Text
          variant="caption"
          numberOfLines={compact ? 1 : undefined}
          className={compact ? tightLine : ""}
        >
          {rule.promotion && (
            <Text variant="label" color="warn">{`${offerName(rule.promotion)} · `}</Text>
          )}
          {visitLine(customer)}
        </Text>
        <View
          className={`min-h-11 flex-row items-center justify-between gap-x-2 gap-y-1 ${compact ? "" : "flex-wrap"}`}
        >
          <Text
            variant={compact ? compactFigure : "figure"}
            color={look.color}
            className="shrink leading-tight"
          >
            {adding > 0 ? `${groupDigits(before)} → ${after}` : formatBalance(type, before)}
          </Text>
          {compact && hasActions ? actions : badge}
        </View>
      </View>
      {!compact && (
        <View className="grow justify-center gap-3">
          {isFirstEarn(customer) && isEarning && <PrivacyText />}
          {actions}
          {!isNew && type === "stamp" && (
            <StampGrid size="small" {...{ look, adding }} card={terms} />
          )}
          {!isNew && type === "point" && (
            <View className="gap-1 rounded-2xl bg-ground p-4">
              <Text>{ruleSummary(rule)}</Text>
              <Text color="muted">
                {t("cards.usableFrom", { points: formatPoints(Math.max(terms.threshold, 1)) })}
              </Text>
              {card?.nextExpiry && (
                <Text color="muted">
                  {t("cards.nextExpiry", {
                    points: formatPoints(card.nextExpiry.points),
                    day: formatDay(card.nextExpiry.validThrough),
                  })}
                </Text>
              )}
            </View>
          )}
        </View>
      )}
    </>
  );
}
