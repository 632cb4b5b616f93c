import { updateStore } from "@store-stamp/contract/stores/endpoints";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOwnStore } from "@/hooks/store/useOwnStore";

export default function CouponsOffBanner() {
  const { t } = useTranslation();
  const store = useOwnStore().data;
  const save = useApiMutation(updateStore);
  if (!store || store.services.coupons) return null;
  return (
    <Banner
      tone={save.error ? "danger" : "warn"}
      message={save.error?.message ?? t("coupons.editor.serviceOff")}
      action={
        <Button
          variant="ghost"
          size="small"
          label={t("coupons.editor.turnOn")}
          loading={save.isPending}
          onPress={() =>
            save.mutate({ params: { storeId: store.id }, body: { services: { coupons: true } } })
          }
        />
      }
    />
  );
}
