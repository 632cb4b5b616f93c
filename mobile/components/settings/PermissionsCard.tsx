import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import Text from "@/components/ui/Text";
import { openSystemSettings, readPermissions } from "@/services/permissions";

const icons = {
  location: "location-outline",
  camera: "camera-outline",
  photos: "images-outline",
} as const;

export default function PermissionsCard() {
  const { t } = useTranslation();
  // As a query it is read again on coming back from the system's settings.
  const { data: permissions } = useQuery({ queryKey: ["permissions"], queryFn: readPermissions });
  return (
    <RowsCard title={t("settings.permissions")}>
      {permissions?.map(({ name, state }) => (
        <Row
          key={name}
          icon={icons[name]}
          title={t(`settings.permission.${name}.title`)}
          subtitle={t(`settings.permission.${name}.subtitle`)}
          trailing={
            <Badge
              tone={state === "granted" ? "brand" : "neutral"}
              label={t(`settings.permissionState.${state}`)}
            />
          }
          onPress={openSystemSettings ?? undefined}
        />
      ))}
      <Text variant="caption" className="py-3">
        {t(openSystemSettings ? "settings.permissionsHelp" : "settings.permissionsInBrowser")}
      </Text>
    </RowsCard>
  );
}
