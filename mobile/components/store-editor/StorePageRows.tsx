import { storeScreenPath } from "@store-stamp/contract/stores/directoryEndpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useOwnStoreId } from "@/store/session";

export default function StorePageRows() {
  const { t } = useTranslation();
  const storeId = useOwnStoreId();
  return (
    <RowsCard>
      <Row
        icon="storefront-outline"
        title={t("store.editor.details")}
        subtitle={t("store.editor.detailsHelp")}
        onPress={() => router.push("/staff/details")}
      />
      <Row
        icon="qr-code-outline"
        title={t("store.editor.qr")}
        subtitle={t("store.editor.qrHelp")}
        onPress={() => router.push("/staff/qr")}
      />
      <Row
        icon="eye-outline"
        title={t("store.editor.preview")}
        onPress={() => router.push(storeScreenPath(storeId))}
      />
    </RowsCard>
  );
}
