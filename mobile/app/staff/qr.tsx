import { getServerInfo } from "@store-stamp/contract/operator/endpoints";
import { useTranslation } from "react-i18next";

import StoreLinkCards from "@/components/store-editor/StoreLinkCards";
import BackHeader from "@/components/ui/BackHeader";
import EmptyState from "@/components/ui/EmptyState";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useApiQuery } from "@/hooks/api/useApiQuery";

export default function StoreQrRoute() {
  const { t } = useTranslation();
  const server = useApiQuery(getServerInfo, {});
  return (
    <Screen header={<BackHeader title={t("store.editor.qr")} fallback="/staff/store" />}>
      <QueryState query={server}>
        {({ publicUrl, linksNeedWifi }) =>
          publicUrl ? (
            <StoreLinkCards publicUrl={publicUrl} isPublic={!linksNeedWifi} />
          ) : (
            <EmptyState
              tone="warn"
              icon="link-outline"
              title={t("store.editor.noQr")}
              message={t("store.editor.noQrHelp")}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
