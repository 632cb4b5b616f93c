import { giveRefundAccount } from "@store-stamp/contract/orders/endpoints";
import type { Order } from "@store-stamp/contract/orders/order";
import { useTranslation } from "react-i18next";

import FormTextField from "@/components/form/FormTextField";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";

interface RefundAccountCardProps {
  orderId: string;
  onAnswer: (order: Order) => void;
}

export default function RefundAccountCard({ orderId, onAnswer }: RefundAccountCardProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(giveRefundAccount.body, {
    bank: "",
    accountNumber: "",
    holder: "",
  });
  const give = useApiMutation(giveRefundAccount, {
    onSuccess: onAnswer,
    label: t("orders.refundAccount.title"),
  });
  return (
    <Card title={t("orders.refundAccount.title")}>
      <Text variant="caption">{t("orders.refundAccount.help")}</Text>
      <FormTextField control={control} name="bank" label={t("orders.account.bank")} />
      <FormTextField
        control={control}
        name="accountNumber"
        label={t("orders.account.number")}
        inputMode="numeric"
      />
      <FormTextField control={control} name="holder" label={t("orders.refundAccount.holder")} />
      <Banner tone="danger" message={give.error?.message} />
      {/* The card is gone once the gateway takes the account. */}
      {give.isSuccess && <Banner tone="warn" message={t("orders.refundAccount.notTaken")} />}
      <Button
        label={t("orders.refundAccount.send")}
        loading={give.isPending}
        onPress={handleSubmit((body) => give.mutate({ params: { id: orderId }, body }))}
      />
    </Card>
  );
}
