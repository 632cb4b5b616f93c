import { useTranslation } from "react-i18next";

import FormLoader from "@/components/form/FormLoader";
import StoreDetailsForm from "@/components/store-editor/StoreDetailsForm";
import { useOwnStore } from "@/hooks/store/useOwnStore";

export default function StoreDetailsRoute() {
  const { t } = useTranslation();
  return (
    <FormLoader query={useOwnStore()} title={t("store.editor.details")} fallback="/staff/store">
      {(store) => <StoreDetailsForm store={store} />}
    </FormLoader>
  );
}
