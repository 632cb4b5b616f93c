import {
  type DishTotal,
  type KitchenParty,
  partiesToPrepareFor,
  startPicks,
  unstartPicks,
} from "@store-stamp/contract/menu/kitchenEndpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import RowsCard from "@/components/ui/RowsCard";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";

import DishTotals from "./DishTotals";
import { nameParty } from "./kitchenText";
import PartyCard from "./PartyCard";
import StartedRow from "./StartedRow";

interface KitchenBoardProps {
  parties: KitchenParty[];
  totals: DishTotal[];
}

export default function KitchenBoard({ parties, totals }: KitchenBoardProps) {
  const { t } = useTranslation();
  const start = useApiMutation(startPicks);
  const unstart = useApiMutation(unstartPicks);
  const underWay = [...useWritesUnderWay(startPicks), ...useWritesUnderWay(unstartPicks)];
  const toStart = parties.filter(({ progress }) => progress !== "started");
  const started = parties.filter(({ progress }) => progress === "started");

  const isBusy = ({ id }: KitchenParty) => underWay.some(({ input }) => input.params.id === id);
  const named = (party: KitchenParty, action: "start" | "unstart") => ({
    label: `${nameParty(party)} ${t(`kitchen.${action}`)}`,
  });

  return (
    <View className="gap-3 lg:flex-row lg:items-start">
      <View className="gap-3 lg:flex-1">
        {toStart.length === 0 && (
          <EmptyState
            icon="flame-outline"
            title={t("kitchen.empty")}
            message={t("kitchen.emptyHelp", { count: partiesToPrepareFor })}
          />
        )}
        <View className="-m-1.5 flex-row flex-wrap">
          {toStart.map((party) => (
            <View key={party.id} className="w-full p-1.5 md:w-1/2 lg:w-1/3">
              <PartyCard
                party={party}
                isBusy={isBusy(party)}
                onStart={() =>
                  start.mutate(
                    { params: { id: party.id }, body: { version: party.version } },
                    named(party, "start"),
                  )
                }
              />
            </View>
          ))}
        </View>
      </View>
      <View className="gap-3 lg:w-64">
        <Card title={t("kitchen.totals")}>
          <DishTotals totals={totals} />
        </Card>
        {started.length > 0 && (
          <RowsCard title={t("kitchen.started")}>
            {started.map((party) => (
              <StartedRow
                key={party.id}
                party={party}
                isBusy={isBusy(party)}
                onUndo={() => unstart.mutate({ params: { id: party.id } }, named(party, "unstart"))}
              />
            ))}
          </RowsCard>
        )}
      </View>
    </View>
  );
}
