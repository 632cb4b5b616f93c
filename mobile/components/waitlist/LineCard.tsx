import { getLine } from "@store-stamp/contract/waitlist/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import QueryState from "@/components/ui/QueryState";
import Row from "@/components/ui/Row";
import { useApiQuery } from "@/hooks/useApiQuery";
import { useMyWaits } from "@/hooks/useWait";

import { spellLine, spellPlace } from "./waitText";

interface LineCardProps {
  storeId: string;
}

/** A store screen's waitlist section: the current wait, and the way into the line. */
export default function LineCard({ storeId }: LineCardProps) {
  const { t } = useTranslation();
  const query = useApiQuery(getLine, { params: { storeId } }, { poll: true });
  const mine = useMyWaits({ poll: true }).data?.items.find((wait) => wait.storeId === storeId);
  if (query.isPending || (query.data?.state === "off" && !mine)) return null;

  return (
    <QueryState compact query={query}>
      {(line) => (
        <Card>
          <View className="-my-3">
            <Row
              icon="time-outline"
              title={line.state === "closed" ? t("wait.plainTitle") : spellLine(line)}
              subtitle={line.state === "open" ? undefined : t(`wait.line.${line.state}`)}
            />
          </View>
          {mine && (
            <Button
              variant="soft"
              label={spellPlace(mine)}
              onPress={() => router.push(`/wait/${mine.id}`)}
            />
          )}
          <Button
            label={t("wait.join.action")}
            variant={mine ? "secondary" : "primary"}
            disabled={line.state !== "open"}
            onPress={() => router.push(`/store/${storeId}/join`)}
          />
        </Card>
      )}
    </QueryState>
  );
}
