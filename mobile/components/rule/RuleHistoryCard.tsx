import { listRuleHistory, type RuleRecord } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { employeeName } from "@/components/team/employeeName";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import MoreButton from "@/components/ui/MoreButton";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useOwnStoreId } from "@/store/session";
import { formatMoment, formatPoints } from "@/utils/format";

import { ruleInFull } from "./ruleChange";
import UndoRuleSheet from "./UndoRuleSheet";

const recordsPerPage = 5;

/** Who changed the rule to what. The last change can be undone from here. */
export default function RuleHistoryCard() {
  const { t } = useTranslation();
  const input = { params: { storeId: useOwnStoreId() }, query: { limit: recordsPerPage } };
  const history = useApiPages(listRuleHistory, input, { poll: true });
  const [undoing, setUndoing] = useState<RuleRecord | null>(null);
  const records = history.data ?? [];
  if (records.length < 2) return null;

  function about({ createdAt, author, pointsPerStamp, undoneAt, undoneBy }: RuleRecord): string {
    const by = (moment: string, who: RuleRecord["author"]) =>
      [formatMoment(moment), who && employeeName(who)].filter(Boolean).join(" · ");
    return [
      pointsPerStamp && t("ruleEditor.history.converted", { points: formatPoints(pointsPerStamp) }),
      by(createdAt, author),
      undoneAt && t("ruleEditor.history.undoneBy", { by: by(undoneAt, undoneBy) }),
    ]
      .filter(Boolean)
      .join("\n");
  }

  return (
    <>
      <RowsCard title={t("ruleEditor.history.title")}>
        {records.map((record) => (
          <Row
            key={record.id}
            title={ruleInFull(record.rule)}
            subtitle={about(record)}
            trailing={
              record.undoable ? (
                <Button
                  variant="secondary"
                  size="medium"
                  label={t("ruleEditor.undo.action")}
                  onPress={() => setUndoing(record)}
                />
              ) : (
                record.undoneAt && <Badge tone="neutral" label={t("ruleEditor.history.undone")} />
              )
            }
          />
        ))}
        <MoreButton query={history} />
      </RowsCard>
      {undoing && (
        <UndoRuleSheet
          change={undoing}
          backTo={
            records.find(({ rule, undoneAt }) => rule.version < undoing.rule.version && !undoneAt)
              ?.rule
          }
          onClose={() => setUndoing(null)}
        />
      )}
    </>
  );
}
