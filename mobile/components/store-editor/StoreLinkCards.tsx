import {
  storePagePath,
  storePosterPath,
  storeQrPath,
} from "@store-stamp/contract/stores/directoryEndpoints";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import QrCode from "@/components/ui/QrCode";
import Text from "@/components/ui/Text";
import { serverAddress } from "@/services/api/serverAddress";
import { usePreferences } from "@/store/preferences";
import { useOwnStoreId } from "@/store/session";

interface StoreLinkCardsProps {
  publicUrl: string;
  /** An address on the shop's Wi-Fi would be a dead link wherever it was posted. */
  isPublic: boolean;
}

export default function StoreLinkCards({ publicUrl, isPublic }: StoreLinkCardsProps) {
  const { t } = useTranslation();
  const storeId = useOwnStoreId();
  const open = (path: string) => void Linking.openURL(serverAddress + path);
  return (
    <>
      <Card>
        <QrCode
          value={publicUrl + storeQrPath(storeId)}
          label={t("store.editor.qrLabel")}
          size={220}
        />
        <Text color="muted" className="text-center">
          {t("store.editor.qrUse")}
        </Text>
        <Button
          icon="print-outline"
          label={t("store.editor.print")}
          onPress={() => {
            usePreferences.setState({ hasOpenedPoster: true });
            open(storePosterPath(storeId));
          }}
        />
      </Card>
      {isPublic && (
        <Card title={t("store.editor.page")}>
          <Text variant="caption">{t("store.editor.pageHelp")}</Text>
          <Text selectable>{publicUrl + storePagePath(storeId)}</Text>
          <Button
            variant="secondary"
            size="medium"
            icon="open-outline"
            label={t("store.editor.openPage")}
            onPress={() => open(storePagePath(storeId))}
          />
        </Card>
      )}
    </>
  );
}
