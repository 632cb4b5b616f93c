import { getRule, setRule } from "@store-stamp/contract/loyalty/counterEndpoints";
import { type Rule, ruleInput } from "@store-stamp/contract/loyalty/rule";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import DiscardGuard from "@/components/form/DiscardGuard";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import OfflineBanner from "@/components/ui/OfflineBanner";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/useApiMutation";
import { useSetApiData } from "@/hooks/useApiQuery";
import { useOnline } from "@/hooks/useOnline";
import { useSchemaForm } from "@/hooks/useSchemaForm";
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
  const save = useApiMutation(setRule, { onSuccess: useSetApiData(getRule, { params }) });

  const typed = ruleInput.safeParse(useWatch({ control, name: "rule" })).data;
  const effects = typed ? effectsOnCards(current, typed) : [];
  const isUnchanged = typed !== undefined && effects.length === 0;
  const [example, ...details] = typed ? ruleExample(typed) : [t("ruleEditor.noExample")];

  const footer = (
    <>
      <OfflineBanner />
      <Banner tone="danger" message={save.error?.message} />
      <Banner message={save.isSuccess && isUnchanged ? t("ruleEditor.saved") : null} />
      <Button
        label={t("common.save")}
        loading={save.isPending}
        disabled={!online || isUnchanged}
        onPress={handleSubmit(({ rule }) => save.mutate({ params, body: rule }))}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <DiscardGuard when={!isUnchanged} />
      <Card>
        <RuleFields control={control} />
      </Card>
      <Card title={t("ruleEditor.example")} aria-live="polite">
        <Text variant={typed ? "large" : "body"} color={typed ? "brand" : "muted"}>
          {example}
        </Text>
        {details.length > 0 && <Text color="muted">{details.join(" · ")}</Text>}
      </Card>
      {effects.length > 0 && (
        <Card title={t("ruleEditor.existingCards")}>
          {effects.map((effect) => (
            <Text key={effect}>{effect}</Text>
          ))}
        </Card>
      )}
    </Screen>
  );
}
