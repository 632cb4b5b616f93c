import { maxSmallerRewards } from "@store-stamp/contract/loyalty/rule";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import FormNumberField from "@/components/form/FormNumberField";
import FormTextField from "@/components/form/FormTextField";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import IconButton from "@/components/ui/IconButton";
import Text from "@/components/ui/Text";
import type { RuleFormControl } from "@/hooks/rule/useRuleForm";

interface SmallerRewardsCardProps {
  control: RuleFormControl;
}

export default function SmallerRewardsCard({ control }: SmallerRewardsCardProps) {
  const { t } = useTranslation("translation", { keyPrefix: "ruleEditor.smaller" });
  const { fields, append, remove } = useFieldArray({ control, name: "rule.smallerRewards" });
  return (
    <Card title={t("title")}>
      <Text color="muted">{t("help")}</Text>
      {fields.map(({ id }, index) => {
        const place = index + 1;
        return (
          <View
            key={id}
            role="group"
            aria-label={t("one", { place })}
            className="gap-3 border-t border-fill pt-3"
          >
            <View className="flex-row gap-2">
              <View className="flex-1">
                <FormNumberField
                  control={control}
                  name={`rule.smallerRewards.${index}.stamps`}
                  label={t("stamps")}
                />
              </View>
              <View className="pt-7">
                <IconButton
                  variant="ghost"
                  icon="trash-outline"
                  label={t("remove", { place })}
                  onPress={() => remove(index)}
                />
              </View>
            </View>
            <FormTextField
              control={control}
              name={`rule.smallerRewards.${index}.rewardText`}
              label={t("reward")}
              placeholder={t("example")}
            />
          </View>
        );
      })}
      {fields.length < maxSmallerRewards && (
        <Button
          variant="soft"
          size="medium"
          icon="add"
          label={t("add")}
          onPress={() => append({ stamps: NaN, rewardText: "" })}
        />
      )}
    </Card>
  );
}
