import type { Rule } from "@store-stamp/contract/loyalty/rule";
import { type RuleRecord, undoRule } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { useTranslation } from "react-i18next";

import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOwnStoreId } from "@/store/session";
import { announce } from "@/utils/announce";

import { ruleInFull } from "./ruleChange";

interface UndoRuleSheetProps {
  change: RuleRecord;
  /** Left out if it lies beyond the history that has loaded. */
  backTo: Rule | undefined;
  onClose: () => void;
}

export default function UndoRuleSheet({ change, backTo, onClose }: UndoRuleSheetProps) {
  const { t } = useTranslation("translation", { keyPrefix: "ruleEditor.undo" });
  const params = { storeId: useOwnStoreId() };
  const undo = useApiMutation(undoRule, {
    label: t("confirm"),
    onSuccess() {
      announce(t("done"));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      open
      title={t("title")}
      subtitle={backTo && ruleInFull(backTo)}
      message={t(`help.${change.rule.type}`)}
      confirmLabel={t("confirm")}
      loading={undo.isPending}
      error={undo.error?.message}
      onConfirm={() => undo.mutate({ params, body: { seenVersion: change.rule.version } })}
      onClose={onClose}
    >
      {change.pointsPerStamp !== null && <Text color="muted">{t("conversion")}</Text>}
    </ConfirmSheet>
  );
}
