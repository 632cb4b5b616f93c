import {
  pointsPerStamp as stampValue,
  type RuleChange,
  ruleInput,
} from "@store-stamp/contract/loyalty/rule";
import { setRule } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ClashSheet from "@/components/form/ClashSheet";
import DiscardGuard from "@/components/form/DiscardGuard";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import OfflineBanner from "@/components/ui/OfflineBanner";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOnline } from "@/hooks/api/useOnline";
import { useRuleEffects } from "@/hooks/rule/useRuleEffects";
import { type LastRules, type RuleFormValues, useRuleForm } from "@/hooks/rule/useRuleForm";
import { useOwnStoreId } from "@/store/session";

import ConversionCard from "./ConversionCard";
import EffectsList from "./EffectsList";
import { changesInWords, ruleDetails, ruleExample, ruleInFull } from "./ruleChange";
import RuleFields from "./RuleFields";
import RuleHistoryCard from "./RuleHistoryCard";
import SmallerRewardsCard from "./SmallerRewardsCard";

interface RuleEditorProps {
  last: LastRules;
}

export default function RuleEditor({ last }: RuleEditorProps) {
  const { t } = useTranslation();
  const { current } = last;
  const online = useOnline();
  const params = { storeId: useOwnStoreId() };
  const { form, wasOvertaken, hasClash, settleClashes, markSaved } = useRuleForm(last);
  const { control } = form;
  const [asking, setAsking] = useState<RuleChange | "clash" | null>(null);
  const save = useApiMutation(setRule, {
    label: t("ruleEditor.title"),
    onSuccess() {
      markSaved();
      setAsking(null);
    },
    onError: ({ code }) => code === "rule_edited" && setAsking(null),
  });

  const values = useWatch({ control });
  const typed = ruleInput.safeParse(values.rule).data;
  const { effects, isCurrent, error: countError, recount } = useRuleEffects(typed);
  const loose = values.rule?.type === "point" && effects?.loose.cards ? effects.loose : null;
  const pointsPerStamp = (loose && stampValue.safeParse(values.pointsPerStamp).data) ?? null;
  const sentences = typed ? changesInWords(current, typed) : [];
  const isUnchanged = typed !== undefined && sentences.length === 0 && !pointsPerStamp;
  const effectsList = <EffectsList {...{ sentences, effects, pointsPerStamp }} />;

  function confirm({ rule }: RuleFormValues) {
    if (loose && current.type === "stamp" && !pointsPerStamp)
      return form.setError(
        "pointsPerStamp",
        { message: t("ruleEditor.convert.needed") },
        { shouldFocus: true },
      );
    // The form's reward is the stamp card's. A points rule keeps the one it had.
    const rewardText = current.type === "point" ? current.rewardText : "";
    const forPoints = rule.type === "point" && {
      rewardText,
      pointsPerStamp: pointsPerStamp ?? undefined,
    };
    save.reset();
    void recount();
    setAsking({ ...rule, ...forPoints, seenVersion: current.version });
  }

  const hasErrors = Object.keys(form.formState.errors).length > 0;
  // The sheet shows its own error, and the banner below says more than a stale save's does.
  const isToldElsewhere = asking || (wasOvertaken && save.error?.code === "rule_edited");
  const refusal = isToldElsewhere ? null : save.error?.message;
  const footer = (
    <>
      <OfflineBanner />
      <Banner tone="danger" message={hasErrors ? t("forms.checkFields") : refusal} />
      {wasOvertaken && (
        <Banner tone="warn" message={t("ruleEditor.overtaken", { rule: ruleInFull(current) })} />
      )}
      {save.isSuccess && save.data.version === current.version && isUnchanged && (
        <Banner message={t("ruleEditor.saved")} />
      )}
      <Button
        label={t("common.save")}
        disabled={!online || isUnchanged}
        onPress={form.handleSubmit((valid) => (hasClash() ? setAsking("clash") : confirm(valid)))}
      />
    </>
  );

  return (
    <Screen
      header={<BackHeader title={t("ruleEditor.title")} fallback="/staff/store" />}
      footer={footer}
    >
      <DiscardGuard when={!isUnchanged} />
      <View
        aria-live="polite"
        className="min-h-28 justify-center gap-0.5 rounded-3xl border border-brand-line bg-brand-soft p-4"
      >
        <Text variant="caption">{t("ruleEditor.example")}</Text>
        <Text variant={typed ? "large" : "body"} color={typed ? "brand" : "muted"}>
          {typed ? ruleExample(typed) : t("ruleEditor.noExample")}
        </Text>
        {typed && <Text variant="caption">{ruleDetails(typed).join(" · ")}</Text>}
      </View>
      <Card>
        <RuleFields control={control} />
      </Card>
      {values.rule?.type === "stamp" && <SmallerRewardsCard control={control} />}
      {loose && <ConversionCard {...{ control, loose }} />}
      {typed && !isUnchanged && <Card title={t("ruleEditor.existingCards")}>{effectsList}</Card>}
      <RuleHistoryCard />
      {asking === "clash" && typed && (
        <ClashSheet
          clashes={[
            { label: t("ruleEditor.title"), theirs: ruleInFull(current), mine: ruleInFull(typed) },
          ]}
          onChoose={(side) => {
            setAsking(null);
            save.reset();
            if (side !== "later") settleClashes(side);
            if (side === "mine") void form.handleSubmit(confirm)();
          }}
        />
      )}
      {asking && asking !== "clash" && (
        <ConfirmSheet
          open
          title={t("ruleEditor.confirmTitle")}
          subtitle={ruleInFull(asking)}
          confirmLabel={t("ruleEditor.confirm")}
          loading={save.isPending || !isCurrent}
          error={(save.error ?? countError)?.message}
          onConfirm={() => save.mutate({ params, body: asking })}
          onClose={() => setAsking(null)}
        >
          {effectsList}
          <Text variant="caption">{t("ruleEditor.undo.offer")}</Text>
        </ConfirmSheet>
      )}
    </Screen>
  );
}
