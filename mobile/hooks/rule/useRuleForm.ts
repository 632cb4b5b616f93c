import type { Fields } from "@store-stamp/contract/http/edits";
import { pointsPerStamp, ruleInput } from "@store-stamp/contract/loyalty/rule";
import type { getLastRules } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { useEffect, useEffectEvent, useState } from "react";
import type { Control } from "react-hook-form";
import { z } from "zod";

import { startingRule } from "@/components/rule/RuleFields";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import type { OutputOf } from "@/services/api/client";
import { catchUp, clashesIn, editedIn, pickFields } from "@/services/forms/draft";

export type LastRules = OutputOf<typeof getLastRules>;

const ruleForm = z.object({ rule: ruleInput, pointsPerStamp: pointsPerStamp.nullable() });
export type RuleFormValues = z.output<typeof ruleForm>;
export type RuleFormControl = Control<z.input<typeof ruleForm>, unknown, RuleFormValues>;

/** The fields of both types, so that switching back finds the store's own last rule. */
function fieldsOf({ current, other }: LastRules) {
  const stampRule = [current, other].find((rule) => rule?.type === "stamp");
  const all = { ...startingRule, ...other, ...current, rewardText: stampRule?.rewardText ?? "" };
  return pickFields(all, Object.keys(startingRule));
}

/**
 * A rule is saved whole, after a confirmation, so it cannot be a `useEditForm`. Like one, it takes in
 * a colleague's change to the fields that were left alone, and asks about those that were not.
 */
export function useRuleForm(last: LastRules) {
  const saved = fieldsOf(last);
  const [seen, setSeen] = useState(saved);
  const [wasOvertaken, setOvertaken] = useState(false);
  const valuesOf = (rule: Fields) => ({ rule, pointsPerStamp: null }) as RuleFormValues;
  const form = useSchemaForm(ruleForm, valuesOf(saved));
  const draft = () => ({ seen, typed: form.getValues("rule") as Fields });

  function show(next: ReturnType<typeof draft>): void {
    setSeen(next.seen);
    form.reset({ ...form.getValues(), rule: valuesOf(next.typed).rule });
  }

  const takeInSaved = useEffectEvent(() => {
    if (editedIn({ seen, typed: saved }).length === 0) return;
    const next = catchUp(draft(), saved);
    setOvertaken(editedIn(next).length > 0);
    show(next);
  });
  const { version } = last.current;
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the form keeps its values outside React
  useEffect(() => takeInSaved(), [version]);

  return {
    form,
    /** The rule changed while this form held edits. */
    wasOvertaken,
    hasClash: () => clashesIn(draft(), saved).length > 0,
    settleClashes(side: "mine" | "theirs") {
      const { typed } = draft();
      setOvertaken(false);
      const theirs = pickFields(saved, clashesIn(draft(), saved));
      show({ seen: saved, typed: side === "mine" ? typed : { ...typed, ...theirs } });
    },
    /** What was typed is now the rule. */
    markSaved() {
      setOvertaken(false);
      setSeen(JSON.parse(JSON.stringify(draft().typed)) as Fields);
      form.setValue("pointsPerStamp", null);
    },
  };
}
