import type { exportCustomers, exportLedger } from "@store-stamp/contract/imports/endpoints";
import type { exportMenu } from "@store-stamp/contract/imports/menuEndpoints";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import type { downloadOwnBackup } from "@store-stamp/contract/owner/endpoints";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import { callApi } from "@/services/api/client";
import { useOwnStoreId } from "@/store/session";
import { saveFile } from "@/utils/saveFile";

interface ExportRowProps {
  endpoint:
    typeof exportCustomers | typeof exportLedger | typeof exportMenu | typeof downloadOwnBackup;
  extension?: string;
  type?: CardType;
  icon: IconName;
  title: string;
  subtitle: string;
}

export default function ExportRow({ endpoint, type, extension = "csv", ...row }: ExportRowProps) {
  const { t } = useTranslation();
  const params = { storeId: useOwnStoreId() };
  const [savedAs, setSavedAs] = useState<string>();
  const input = { params, query: { type } };
  const download = useMutation({
    mutationFn: () => callApi<typeof endpoint>(endpoint, input),
    onSuccess(file) {
      const name = `${row.title} ${seoulDay(Date.now())}.${extension}`;
      saveFile?.(file, name);
      setSavedAs(name);
    },
  });
  const outcome =
    download.error?.message ?? (download.isSuccess && t("imports.downloaded", { name: savedAs }));
  return (
    <View className={outcome ? "pb-3" : ""}>
      <Row
        {...row}
        trailing={
          <Button
            variant="soft"
            size="small"
            label={t("imports.download")}
            aria-label={t("imports.downloadOf", { name: row.title })}
            loading={download.isPending}
            onPress={() => download.mutate()}
          />
        }
      />
      {outcome && <Banner tone={download.error ? "danger" : "brand"} message={outcome} />}
    </View>
  );
}
