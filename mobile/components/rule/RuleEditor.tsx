import { getRule, setRule } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { type Rule, ruleInput } from "@store-stamp/contract/loyalty/rule";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import DiscardGuard from "@/components/form/DiscardGuard";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import OfflineBanner from "@/components/ui/OfflineBanner";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSetApiData } from "@/hooks/api/useApiQuery";
import { useOnline } from "@/hooks/api/useOnline";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useOwnStoreId } from "@/store/session";

import { effectsOnCards, ruleExample } from "./ruleChange";
import RuleFields, { startingRule } from "./RuleFields";

const ruleForm = z.object({ rule: ruleInput });

interface RuleEditorProps {
  header: ReactNode;
  current: Rule;
}

export default function RuleEditor({ header, current }: RuleEditorProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const params = { storeId: useOwnStoreId() };
  const { control, handleSubmit } = useSchemaForm(ruleForm, {
    rule: { ...startingRule, ...current },
  });
  const [confirming, setConfirming] = useState<Rule | null>(null);
  const showRule = useSetApiData(getRule, { params });
  const save = useApiMutation(setRule, {
    onSuccess(saved) {
      showRule(saved);
      setConfirming(null);
    },
  });

  const typed = ruleInput.safeParse(useWatch({ control, name: "rule" })).data;
  const effects = typed ? effectsOnCards(current, typed) : [];
  const isUnchanged = typed !== undefined && effects.length === 0;
  const [example, ...details] = typed ? ruleExample(typed) : [t("ruleEditor.noExample")];

  const effectLines = effects.map((effect) => <Text key={effect}>{effect}</Text>);

  const footer = (
    <>
      <OfflineBanner />
      <Banner message={save.isSuccess && isUnchanged ? t("ruleEditor.saved") : null} />
      <Button
        label={t("common.save")}
        disabled={!online || isUnchanged}
        onPress={handleSubmit(({ rule }) => setConfirming(rule))}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <DiscardGuard when={!isUnchanged} />
      <View
        aria-live="polite"
        className="min-h-28 justify-center gap-0.5 rounded-3xl border border-brand-line bg-brand-soft p-4"
      >
        <Text variant="caption">{t("ruleEditor.example")}</Text>
        <Text variant={typed ? "large" : "body"} color={typed ? "brand" : "muted"}>
          {example}
        </Text>
        {details.length > 0 && <Text variant="caption">{details.join(" · ")}</Text>}
      </View>
      <Card>
        <RuleFields control={control} />
      </Card>
      {effects.length > 0 && <Card title={t("ruleEditor.existingCards")}>{effectLines}</Card>}
      <ConfirmSheet
        open={confirming !== null}
        title={t("ruleEditor.confirmTitle")}
        subtitle={example}
        confirmLabel={t("ruleEditor.confirm")}
        loading={save.isPending}
        error={save.error?.message}
        onConfirm={() => confirming && save.mutate({ params, body: confirming })}
        onClose={() => setConfirming(null)}
      >
        {effectLines}
      </ConfirmSheet>
    </Screen>
  );
}
