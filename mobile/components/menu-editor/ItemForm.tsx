import { maxLineQty, maxOptionGroups, type MenuItem } from "@store-stamp/contract/menu/item";
import {
  addMenuItem,
  changeMenuItem,
  removeMenuItem,
} from "@store-stamp/contract/menu/menuEndpoints";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import EditScreen from "@/components/form/EditScreen";
import FormNumberField from "@/components/form/FormNumberField";
import FormTextField from "@/components/form/FormTextField";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import PillSelector from "@/components/ui/PillSelector";
import Stepper from "@/components/ui/Stepper";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useEditForm } from "@/hooks/form/useEditForm";
import { useFormField } from "@/hooks/form/useFormField";
import { useOwnStoreId } from "@/store/session";
import { formatWon } from "@/utils/format";

import { blankGroup, blankItem, itemForm, optionWords } from "./itemValues";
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
  const labels = {
    name: t("menu.editor.name"),
    nameEn: t("menu.editor.nameEn"),
    price: t("menu.editor.price"),
    category: t("menu.editor.category"),
    description: t("menu.editor.description"),
    minQty: t("menu.editor.minQty"),
    photo: t("menu.editor.photo"),
    options: t("menu.editor.options"),
  };
  const edit = useEditForm({
    ...{ schema: itemForm, labels, saved: item, label: item?.name },
    words: { price: formatWon, options: optionWords },
    change: { endpoint: changeMenuItem, input: (body, { id }) => ({ params: { id }, body }) },
    add: {
      endpoint: addMenuItem,
      blank: blankItem(categories[categories.length - 1]),
      input: (body) => ({ params: { storeId }, body }),
    },
  });
  const { control } = edit;
  const groups = useFieldArray({ control, name: "options", keyName: "key" });
  const category = useFormField({ control, name: "category" });
  const minQty = useFormField({ control, name: "minQty" });
  const [uploading, setUploading] = useState(false);
  const remove = useApiMutation(removeMenuItem, { label: item?.name });

  return (
    <EditScreen
      title={t(item ? "menu.editor.edit" : "menu.editor.add")}
      list="/staff/menu"
      edit={edit}
      uploading={uploading}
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
        <FormTextField control={control} name="name" label={labels.name} />
        <FormTextField
          control={control}
          name="nameEn"
          label={labels.nameEn}
          hint={t("menu.editor.nameEnHint")}
        />
        <FormNumberField
          control={control}
          name="price"
          label={labels.price}
          unit={t("menu.editor.unit")}
        />
        <FormTextField
          control={control}
          name="category"
          label={labels.category}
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
        <FormTextField multiline control={control} name="description" label={labels.description} />
        <Stepper
          label={labels.minQty}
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
    </EditScreen>
  );
}
