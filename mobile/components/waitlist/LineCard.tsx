import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import QueryState from "@/components/ui/QueryState";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useLine, useMyWaitAt } from "@/hooks/waitlist/useWait";

import { stateTones } from "./stateTones";
import { spellEstimate, spellPlace, spellSizes } from "./waitText";

interface LineCardProps {
  storeId: string;
}

/** A store screen's waitlist section: the current wait, and the customer's own place in it. */
export default function LineCard({ storeId }: LineCardProps) {
  const { t } = useTranslation();
  const query = useLine(storeId, { poll: true });
  const mine = useMyWaitAt(storeId, { poll: true });
  if (query.isPending || (query.data?.state === "off" && !mine)) return null;

  return (
    <QueryState compact query={query}>
      {({ state, partiesWaiting: count, estimatedMinutes, groups }) => {
        const length = count > 0 ? t("wait.line.summary", { count }) : t("wait.line.empty");
        const byGroup = groups.map((group) => {
          const wait = group.partiesWaiting > 0 && spellEstimate(group.estimatedMinutes);
          return `${spellSizes(group)} ${wait || t("wait.line.empty")}`;
        });
        const estimates = groups.length > 1 ? byGroup.join(" · ") : spellEstimate(estimatedMinutes);
        const estimate = count > 0 ? estimates : undefined;
        return (
          <RowsCard>
            {mine && (
              <Row
                icon="ticket-outline"
                tone={stateTones[mine.state]}
                title={spellPlace(mine)}
                subtitle={t("wait.join.seeMine")}
                onPress={() => router.push(`/wait/${mine.id}`)}
              />
            )}
            <Row
              icon="time-outline"
              title={state === "closed" ? t("wait.plainTitle") : length}
              subtitle={state === "open" ? estimate : t(`wait.line.${state}`)}
            />
          </RowsCard>
        );
      }}
    </QueryState>
  );
}
