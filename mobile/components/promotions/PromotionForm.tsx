import {
  multiplierRange,
  type Promotion,
  promotionInput,
} from "@store-stamp/contract/loyalty/promotion";
import {
  createPromotion,
  endPromotion,
  updatePromotion,
} from "@store-stamp/contract/loyalty/promotionEndpoints";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EditScreen from "@/components/form/EditScreen";
import FormDayField from "@/components/form/FormDayField";
import FormTextField from "@/components/form/FormTextField";
import FormTimeField from "@/components/form/FormTimeField";
import Card from "@/components/ui/Card";
import Stepper from "@/components/ui/Stepper";
import Text from "@/components/ui/Text";
import ToggleRow from "@/components/ui/ToggleRow";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useEditForm } from "@/hooks/form/useEditForm";
import { useFormField } from "@/hooks/form/useFormField";
import { useOwnRule } from "@/hooks/keypad/useOwnRule";
import { useOwnStoreId } from "@/store/session";

import { promotedExample, weekdaysInWords } from "./promotionText";
import WeekdaySelector from "./WeekdaySelector";

const slowHours = { start: "14:00", end: "17:00" };

interface PromotionFormProps {
  title: string;
  /** The store's business day. */
  today: string;
  /** Left out for a new promotion. */
  promotion?: Promotion;
}

export default function PromotionForm({ title, today, promotion }: PromotionFormProps) {
  const { t } = useTranslation("translation", { keyPrefix: "promotions" });
  const storeId = useOwnStoreId();
  const rule = useOwnRule().data;
  const labels = {
    ...{ title: t("form.name"), multiplier: t("form.multiplier"), days: t("form.days") },
    ...{ from: t("form.from"), to: t("form.to"), start: t("form.start"), end: t("form.end") },
  };
  const edit = useEditForm({
    ...{ schema: promotionInput, labels, saved: promotion, label: promotion?.title ?? title },
    words: { days: (days) => weekdaysInWords(days ?? null) ?? t("form.everyDay") },
    change: { endpoint: updatePromotion, input: (body, { id }) => ({ params: { id }, body }) },
    add: {
      endpoint: createPromotion,
      blank: {
        title: "",
        multiplier: 2,
        from: today,
        to: today,
        days: null,
        start: null,
        end: null,
      },
      input: (body) => ({ params: { storeId }, body }),
    },
  });
  const { control, form } = edit;
  const multiplier = useFormField({ control, name: "multiplier" });
  const days = useFormField({ control, name: "days" });
  const hasHours = useWatch({ control, name: "start" }) !== null;
  const end = useApiMutation(endPromotion, { label: promotion?.title });

  function setHasHours(on: boolean) {
    for (const name of ["start", "end"] as const) form.setValue(name, on ? slowHours[name] : null);
  }

  return (
    <EditScreen
      title={title}
      list="/staff/promotions"
      edit={edit}
      removal={
        promotion && {
          label: t("end.action"),
          help: t("end.help"),
          confirmLabel: t("end.action"),
          write: end,
          onConfirm: () => end.mutate({ params: { id: promotion.id } }),
        }
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={labels.title}
          placeholder={t("form.nameExample")}
          hint={t("form.nameHelp")}
        />
        <Stepper
          label={labels.multiplier}
          value={multiplier.value}
          min={multiplierRange.least}
          max={multiplierRange.most}
          onChange={multiplier.onChange}
        />
        {rule && <Text color="brand">{promotedExample(rule, multiplier.value)}</Text>}
      </Card>
      <Card title={t("form.when")}>
        <View className="flex-row gap-3">
          {(["from", "to"] as const).map((name) => (
            <View key={name} className="flex-1">
              <FormDayField {...{ control, name }} label={labels[name]} />
            </View>
          ))}
        </View>
        <WeekdaySelector
          label={labels.days}
          value={days.value ?? null}
          error={days.error}
          onChange={days.onChange}
        />
        <ToggleRow title={t("form.someHours")} value={hasHours} onChange={setHasHours} />
        {hasHours && (
          <>
            <View className="flex-row gap-3">
              {(["start", "end"] as const).map((name) => (
                <View key={name} className="flex-1">
                  <FormTimeField {...{ control, name }} label={labels[name]} />
                </View>
              ))}
            </View>
            <Text variant="caption">{t("form.hoursHelp")}</Text>
          </>
        )}
      </Card>
    </EditScreen>
  );
}
