import { maxGroupChoices } from "@store-stamp/contract/menu/item";
import { Fragment } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import FormNumberField from "@/components/form/FormNumberField";
import FormTextField from "@/components/form/FormTextField";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import IconButton from "@/components/ui/IconButton";
import Text from "@/components/ui/Text";

import { blankChoice, blankGroup, type ItemControl } from "./itemValues";

interface OptionGroupCardProps {
  control: ItemControl;
  index: number;
  onRemove: () => void;
}

export default function OptionGroupCard({ control, index, onRemove }: OptionGroupCardProps) {
  const { t } = useTranslation();
  const group = `options.${index}` as const;
  const { fields, append, remove } = useFieldArray({
    control,
    name: `${group}.choices`,
    keyName: "key",
  });
  // A menu with no English on it keeps a short form.
  const [dishEn, { nameEn, choices } = blankGroup] = useWatch({ control, name: ["nameEn", group] });
  const showsEnglish =
    dishEn !== "" ||
    [nameEn, ...choices.map((one) => one.nameEn)].some((name) => name !== undefined);
  const number = index + 1;
  const title = t("menu.editor.group", { number });
  return (
    <View role="group" aria-label={title}>
      <Card
        title={title}
        action={
          <IconButton
            icon="trash-outline"
            variant="danger"
            label={t("menu.editor.removeGroup", { number })}
            onPress={onRemove}
          />
        }
      >
        <FormTextField
          control={control}
          name={`${group}.name`}
          label={t("menu.editor.groupName")}
          placeholder={t("menu.editor.groupPlaceholder")}
        />
        {showsEnglish && (
          <FormTextField
            control={control}
            name={`${group}.nameEn`}
            label={t("menu.editor.groupNameEn")}
          />
        )}
        <View className="flex-row gap-2">
          {(["min", "max"] as const).map((bound) => (
            <FormNumberField
              key={bound}
              control={control}
              name={`${group}.${bound}`}
              label={t(`menu.editor.${bound}`)}
              className="flex-1"
            />
          ))}
        </View>
        <Text variant="caption">{t("menu.editor.minHint")}</Text>
        {fields.map(({ key }, place) => (
          <Fragment key={key}>
            <View className="flex-row items-start gap-2">
              <FormTextField
                control={control}
                name={`${group}.choices.${place}.name`}
                label={t("menu.editor.choice", { number: place + 1 })}
                className="flex-[5]"
              />
              <FormNumberField
                signed
                control={control}
                name={`${group}.choices.${place}.priceDelta`}
                label={t("menu.editor.priceDelta")}
                emptyValue={0}
                className="flex-[4]"
              />
              <View className="-mx-2 pt-7">
                <IconButton
                  icon="close"
                  variant="ghost"
                  label={t("menu.editor.removeChoice", { number: place + 1 })}
                  disabled={fields.length === 1}
                  onPress={() => remove(place)}
                />
              </View>
            </View>
            {showsEnglish && (
              <FormTextField
                control={control}
                name={`${group}.choices.${place}.nameEn`}
                label={t("menu.editor.choiceEn", { number: place + 1 })}
              />
            )}
          </Fragment>
        ))}
        <Button
          variant="soft"
          size="medium"
          icon="add"
          label={t("menu.editor.addChoice")}
          disabled={fields.length >= maxGroupChoices}
          onPress={() => append(blankChoice)}
        />
      </Card>
    </View>
  );
}
