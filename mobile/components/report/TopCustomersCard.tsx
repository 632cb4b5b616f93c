import type { Report } from "@store-stamp/contract/report/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { customerName } from "@/components/customers/customerName";
import MoreButton from "@/components/ui/MoreButton";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import Text from "@/components/ui/Text";
import { useFirstFew } from "@/hooks/ui/useFirstFew";
import { formatBalance } from "@/utils/format";

interface TopCustomersCardProps {
  report: Report;
}

export default function TopCustomersCard({ report }: TopCustomersCardProps) {
  const { t } = useTranslation();
  const top = useFirstFew(report.topCustomers, 5);
  if (top.items.length === 0) return null;
  return (
    <>
      <RowsCard title={t("report.top")}>
        {top.items.map((customer) => (
          <Row
            key={customer.customerId}
            title={customerName(customer)}
            subtitle={t("customers.visits", { count: customer.visits })}
            trailing={
              <Text
                variant="strong"
                color="brand"
              >{`+${formatBalance(report.type, customer.earned)}`}</Text>
            }
            onPress={() => router.push(`/staff/customer/${customer.customerId}`)}
          />
        ))}
      </RowsCard>
      <MoreButton query={top} />
    </>
  );
}
