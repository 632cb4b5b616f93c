import type { KitchenParty } from "@store-stamp/contract/menu/kitchenEndpoints";
import { lineKey } from "@store-stamp/contract/menu/pricing";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";

import DishRow from "./DishRow";
import { nameParty, nameTable } from "./kitchenText";
import PrintTicketButton from "./PrintTicketButton";

const stateTones = { seated: "brand", called: "warn", waiting: "neutral" } as const;

interface PartyCardProps {
  party: KitchenParty;
  isBusy: boolean;
  onStart: () => void;
}

export default function PartyCard({ party, isBusy, onStart }: PartyCardProps) {
  const { t } = useTranslation();
  const { state, table, note, items, paidOrderNo, progress } = party;
  const name = nameParty(party);
  return (
    <View role="group" aria-label={name} className="grow">
      <Card className="grow">
        <View className="gap-1.5">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="heading" role="heading" aria-level={2}>
              {name}
            </Text>
            <Text color="muted" className="grow">
              {t("wait.people", { count: party.partySize })}
            </Text>
            {table ? (
              <Text variant="section" color="brand" className="shrink">
                {nameTable(table)}
              </Text>
            ) : null}
          </View>
          <View className="flex-row flex-wrap gap-1.5">
            <Badge tone={stateTones[state]} label={t(`kitchen.states.${state}`)} />
            {progress === "changed" && <Badge tone="danger" label={t("kitchen.changed")} />}
            {state !== "seated" && paidOrderNo === null && (
              <Badge
                tone={party.done ? "brand" : "neutral"}
                label={t(party.done ? "kitchen.done" : "kitchen.picking")}
              />
            )}
          </View>
        </View>
        {note ? (
          <View className="rounded-2xl bg-danger-soft px-3 py-2.5">
            <Text variant="strong" color="danger">
              {note}
            </Text>
          </View>
        ) : null}
        <View className="grow">
          {items.map((line) => (
            <DishRow key={lineKey(line)} line={line} showsChange={progress === "changed"} />
          ))}
          {paidOrderNo !== null && (
            <Text color="muted">{t("kitchen.paid", { orderNo: paidOrderNo })}</Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          {paidOrderNo === null && <PrintTicketButton compact party={party} />}
          <Button
            size="medium"
            className="flex-1"
            variant={state === "waiting" ? "soft" : "primary"}
            label={t("kitchen.start")}
            aria-label={`${name} ${t("kitchen.start")}`}
            loading={isBusy}
            onPress={onStart}
          />
        </View>
      </Card>
    </View>
  );
}
