import { makeDemoDeposit } from "@store-stamp/contract/orders/endpoints";
import type { Order } from "@store-stamp/contract/orders/order";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Summary from "@/components/ui/Summary";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useServerInfo } from "@/hooks/api/useServerInfo";
import { formatMoment, formatWon } from "@/utils/format";

interface DepositCardProps {
  order: Order;
}

/** The virtual account, for as long as it awaits its deposit. */
export default function DepositCard({ order }: DepositCardProps) {
  const { t } = useTranslation();
  const isDemo = useServerInfo()?.demo;
  const deposit = useApiMutation(makeDemoDeposit);
  const { id, state, vaccountBank = "", vaccountNumber = "", vaccountDeadline } = order;
  if (state !== "pending_payment" || !vaccountDeadline) return null;
  return (
    <Card title={t("orders.account.title")}>
      <Summary
        lines={[
          [t("orders.account.bank"), vaccountBank],
          [t("orders.account.number"), vaccountNumber],
          [t("orders.account.amount"), formatWon(order.total)],
          [t("orders.account.deadline"), formatMoment(vaccountDeadline, order.serverTime)],
        ]}
      />
      <Text variant="caption">{t("orders.account.help")}</Text>
      <Banner tone="danger" message={deposit.error?.message} />
      {isDemo && (
        <Button
          variant="soft"
          size="medium"
          label={t("orders.account.testDeposit")}
          loading={deposit.isPending}
          onPress={() => deposit.mutate({ params: { id } })}
        />
      )}
    </Card>
  );
}
