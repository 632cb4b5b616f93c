import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { getReport } from "@store-stamp/contract/report/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import OwnerScreen from "@/components/staff/OwnerScreen";
import PillSelector from "@/components/ui/PillSelector";
import QueryState from "@/components/ui/QueryState";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useCardTypes } from "@/hooks/imports/useCardTypes";
import { useIsWide } from "@/hooks/ui/useIsWide";
import { useOwnStoreId } from "@/store/session";

import ChartCard from "./ChartCard";
import DaysCard from "./DaysCard";
import MarkedEarnsCard from "./MarkedEarnsCard";
import StaffFiguresCard from "./StaffFiguresCard";
import TotalsCard from "./TotalsCard";

const periods = [1, 7, 30, 90];

export default function ReportScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [days, setDays] = useState(7);
  const [type, setType] = useState<CardType>();
  const types = useCardTypes().data?.types ?? [];
  const input = { params: { storeId: useOwnStoreId() }, query: { days, type } };
  const query = useApiQuery(getReport, input, { keepPrevious: true });
  const column = isWide ? "flex-1 gap-3" : "gap-3";

  return (
    <OwnerScreen wide title={t("report.title")}>
      <View className={isWide ? "flex-row justify-between" : "gap-2"}>
        <PillSelector
          label={t("report.period")}
          layout={isWide ? "wrap" : "fill"}
          options={periods.map((count) => ({
            value: count,
            label: count === 1 ? t("report.today") : t("report.lastDays", { count }),
          }))}
          value={days}
          onChange={setDays}
        />
        {types.length > 1 && (
          <PillSelector
            label={t("report.cardType")}
            layout={isWide ? "wrap" : "fill"}
            options={types.map((value) => ({ value, label: t(`report.types.${value}`) }))}
            value={type ?? types[0]}
            onChange={setType}
          />
        )}
      </View>
      <QueryState query={query}>
        {(report) => (
          <View
            aria-busy={query.isPlaceholderData}
            className={isWide ? "flex-row items-start gap-3" : "gap-3"}
          >
            <View className={column}>
              <TotalsCard report={report} />
              {report.days.length > 1 && <ChartCard report={report} />}
              <MarkedEarnsCard days={days} />
            </View>
            <View className={column}>
              <StaffFiguresCard report={report} />
              {report.days.length > 1 && <DaysCard report={report} />}
            </View>
          </View>
        )}
      </QueryState>
    </OwnerScreen>
  );
}
