import type { StoreProfile } from "@store-stamp/contract/stores/store";
import { useMutation } from "@tanstack/react-query";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import FormNumberField from "@/components/form/FormNumberField";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { locate } from "@/services/location";

/** From Marado to the border, and from Baengnyeongdo to Dokdo. */
const isInKorea = (lat: number, lng: number) => lat > 33 && lat < 38.7 && lng > 124.5 && lng < 132;

const examples = { lat: "37.5663", lng: "126.9779" };

interface PositionCardProps {
  form: UseFormReturn<StoreProfile, unknown, StoreProfile>;
}

export default function PositionCard({ form }: PositionCardProps) {
  const { t } = useTranslation();
  const [lat, lng] = useWatch({ control: form.control, name: ["lat", "lng"] });
  const isAbroad = Number.isFinite(lat) && Number.isFinite(lng) && !isInKorea(lat ?? 0, lng ?? 0);
  const fix = useMutation({
    mutationFn: () => locate({ ask: true, precise: true }),
    onSuccess({ position }) {
      if (!position) return;
      form.setValue("lat", position.lat, { shouldDirty: true });
      form.setValue("lng", position.lng, { shouldDirty: true });
      form.clearErrors(["lat", "lng"]);
    },
  });

  return (
    <Card title={t("store.place")}>
      <Text variant="caption">{t("store.editor.positionHelp")}</Text>
      <Button
        variant="soft"
        size="medium"
        icon="locate-outline"
        label={t("store.editor.useDevice")}
        loading={fix.isPending}
        onPress={() => fix.mutate()}
      />
      {fix.data?.position === null && <Banner tone="danger" message={t("store.editor.noFix")} />}
      <View className="flex-row gap-2">
        {(["lat", "lng"] as const).map((name) => (
          <FormNumberField
            key={name}
            control={form.control}
            name={name}
            label={t(`store.editor.${name}`)}
            placeholder={t("store.editor.example", { value: examples[name] })}
            emptyValue={null}
            decimal
            className="flex-1"
          />
        ))}
      </View>
      {isAbroad && <Banner tone="warn" message={t("store.editor.abroad")} />}
    </Card>
  );
}
