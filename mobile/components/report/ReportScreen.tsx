import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { getReport } from "@store-stamp/contract/report/endpoints";
import { calendarDay, seoulDay } from "@store-stamp/contract/time/seoul";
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
import LineFiguresCard from "./LineFiguresCard";
import MarkedEarnsCard from "./MarkedEarnsCard";
import MessageFiguresCard from "./MessageFiguresCard";
import MonthSelector from "./MonthSelector";
import PromotionFiguresCard from "./PromotionFiguresCard";
import StaffFiguresCard from "./StaffFiguresCard";
import TopCustomersCard from "./TopCustomersCard";
import TotalsCard from "./TotalsCard";

const periods = [1, 7, 30, 90, "month"] as const;

export default function ReportScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [span, setSpan] = useState<(typeof periods)[number]>(7);
  const [month, setMonth] = useState<string>();
  const [type, setType] = useState<CardType>();
  const types = useCardTypes().data?.types ?? [];
  const period = span === "month" ? { month } : { days: span };
  const input = { params: { storeId: useOwnStoreId() }, query: { ...period, type } };
  const query = useApiQuery(getReport, input, { keepPrevious: true });
  const [openedOn] = useState(() => seoulDay(Date.now()));
  const thisMonth = calendarDay(query.data?.today ?? openedOn).format("YYYY-MM");
  const column = isWide ? "flex-1 gap-3" : "gap-3";

  return (
    <OwnerScreen wide title={t("report.title")}>
      <View className={isWide ? "flex-row flex-wrap justify-between gap-2" : "gap-2"}>
        <PillSelector
          label={t("report.period")}
          layout={isWide ? "wrap" : "fill"}
          options={periods.map((value) => ({
            value,
            label:
              value === "month"
                ? t("report.byMonth")
                : t(value === 1 ? "report.today" : "report.lastDays", { count: value }),
          }))}
          value={span}
          onChange={(value) => {
            setSpan(value);
            setMonth(thisMonth);
          }}
        />
        {span === "month" && month && (
          <MonthSelector month={month} latest={thisMonth} onChange={setMonth} />
        )}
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
              <PromotionFiguresCard report={report} />
              <LineFiguresCard report={report} />
              <MessageFiguresCard report={report} />
              <MarkedEarnsCard period={period} />
            </View>
            <View className={column}>
              <TopCustomersCard report={report} />
              <StaffFiguresCard report={report} />
              {report.days.length > 1 && <DaysCard report={report} />}
            </View>
          </View>
        )}
      </QueryState>
    </OwnerScreen>
  );
}
