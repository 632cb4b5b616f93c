import { repeatEarnMinutes } from "@store-stamp/contract/loyalty/counterEndpoints";
import {
  listMarkedEarns,
  type MarkedEarn,
  type ReportPeriod,
} from "@store-stamp/contract/report/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { employeeName } from "@/components/team/employeeName";
import Badge from "@/components/ui/Badge";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import MoreButton from "@/components/ui/MoreButton";
import QueryState from "@/components/ui/QueryState";
import Row from "@/components/ui/Row";
import Text from "@/components/ui/Text";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useOwnStoreId } from "@/store/session";
import { formatBalance, formatMoment } from "@/utils/format";

interface MarkedEarnsCardProps {
  period: Partial<ReportPeriod>;
}

export default function MarkedEarnsCard({ period }: MarkedEarnsCardProps) {
  const { t } = useTranslation();
  const input = { params: { storeId: useOwnStoreId() }, query: { ...period, limit: 10 } };
  const marked = useApiPages(listMarkedEarns, input, { keepPrevious: true });

  const rowOf = (earn: MarkedEarn) => (
    <View key={earn.id} className="border-t border-fill">
      <Row
        title={`${earn.maskedPhone} +${formatBalance(earn.type, earn.delta)}`}
        subtitle={[formatMoment(earn.createdAt), earn.employee && employeeName(earn.employee)]
          .filter(Boolean)
          .join(" · ")}
        trailing={
          <View className="items-end gap-1">
            {earn.isRepeat && <Badge tone="warn" label={t("report.repeat")} />}
            {earn.isOwnNumber && <Badge tone="warn" label={t("report.ownNumber")} />}
          </View>
        }
        onPress={
          earn.isErased ? undefined : () => router.push(`/staff/customer/${earn.customerId}`)
        }
      />
    </View>
  );

  return (
    <Card title={t("report.marked")}>
      <Text variant="caption">{t("report.markedHelp", { minutes: repeatEarnMinutes })}</Text>
      <QueryState query={marked} compact>
        {(earns) =>
          earns.length === 0 ? (
            <Banner icon="checkmark-circle" message={t("report.noneMarked")} />
          ) : (
            <View>{earns.map(rowOf)}</View>
          )
        }
      </QueryState>
      <MoreButton query={marked} />
    </Card>
  );
}
