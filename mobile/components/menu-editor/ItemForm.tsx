import {
  itemDetails,
  maxLineQty,
  maxOptionGroups,
  type MenuItem,
} from "@store-stamp/contract/menu/item";
import {
  addMenuItem,
  changeMenuItem,
  removeMenuItem,
} from "@store-stamp/contract/menu/menuEndpoints";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import FormNumberField from "@/components/form/FormNumberField";
import FormTextField from "@/components/form/FormTextField";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import PillSelector from "@/components/ui/PillSelector";
import Stepper from "@/components/ui/Stepper";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useFormField } from "@/hooks/form/useFormField";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useOwnStoreId } from "@/store/session";

import FormFrame from "./FormFrame";
import { blankGroup, blankItem } from "./itemValues";
import OptionGroupCard from "./OptionGroupCard";
import SinglePhotoField from "./SinglePhotoField";

interface ItemFormProps {
  /** Left out for a new item. */
  item?: MenuItem;
  categories: string[];
}

export default function ItemForm({ item, categories }: ItemFormProps) {
  const { t } = useTranslation();
  const storeId = useOwnStoreId();
  const { control, handleSubmit, formState } = useSchemaForm(
    itemDetails,
    item ?? blankItem(categories.at(-1)),
  );
  const { isDirty, dirtyFields, errors } = formState;
  const groups = useFieldArray({ control, name: "options", keyName: "key" });
  const category = useFormField({ control, name: "category" });
  const minQty = useFormField({ control, name: "minQty" });
  const [uploading, setUploading] = useState(false);
  const add = useApiMutation(addMenuItem);
  const change = useApiMutation(changeMenuItem);
  const remove = useApiMutation(removeMenuItem);

  const save = handleSubmit((values) => {
    if (!item) return add.mutate({ params: { storeId }, body: values });
    // Only what was edited, so that a colleague's change to another field stands.
    const edited = Object.entries(values).filter(([field]) => field in dirtyFields);
    change.mutate({ params: { id: item.id }, body: Object.fromEntries(edited) });
  });

  return (
    <FormFrame
      title={t(item ? "menu.editor.edit" : "menu.editor.add")}
      list="/staff/menu"
      form={{ isDirty, errors }}
      uploading={uploading}
      save={item ? change : add}
      onSave={save}
      removal={
        item && {
          label: t("menu.editor.remove"),
          help: t("menu.editor.removeHelp"),
          write: remove,
          onConfirm: () => remove.mutate({ params: { id: item.id } }),
        }
      }
    >
      <Card>
        <FormTextField control={control} name="name" label={t("menu.editor.name")} />
        <FormNumberField
          control={control}
          name="price"
          label={t("menu.editor.price")}
          unit={t("menu.editor.unit")}
        />
        <FormTextField
          control={control}
          name="category"
          label={t("menu.editor.category")}
          hint={t("menu.editor.categoryHint")}
        />
        {categories.length > 0 && (
          <PillSelector
            role="radio"
            label={t("menu.editor.existingCategories")}
            options={categories.map((name) => ({ value: name, label: name }))}
            value={String(category.value)}
            onChange={category.onChange}
          />
        )}
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t("menu.editor.description")}
        />
        <Stepper
          label={t("menu.editor.minQty")}
          min={1}
          max={maxLineQty}
          value={Number(minQty.value)}
          onChange={minQty.onChange}
        />
        <SinglePhotoField control={control} name="photo" onUploading={setUploading} />
      </Card>
      {groups.fields.map(({ key }, index) => (
        <OptionGroupCard
          key={key}
          control={control}
          index={index}
          onRemove={() => groups.remove(index)}
        />
      ))}
      <Card>
        <Text variant="caption">{t("menu.editor.groupsHelp")}</Text>
        <Button
          variant="soft"
          size="medium"
          icon="add"
          label={t("menu.editor.addGroup")}
          disabled={groups.fields.length >= maxOptionGroups}
          onPress={() => groups.append(blankGroup)}
        />
      </Card>
    </FormFrame>
  );
}
