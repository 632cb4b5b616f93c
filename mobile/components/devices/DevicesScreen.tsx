import { type ListedDevice, listDevices } from "@store-stamp/contract/devices/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import OwnerScreen from "@/components/staff/OwnerScreen";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import QueryState from "@/components/ui/QueryState";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

import AddDeviceSheet from "./AddDeviceSheet";
import DeviceSheet from "./DeviceSheet";
import { deviceIcons, lastUsed } from "./deviceText";

export default function DevicesScreen() {
  const { t } = useTranslation();
  const devices = useApiQuery(
    listDevices,
    { params: { storeId: useOwnStoreId() } },
    { poll: true },
  );
  const [open, setOpen] = useState<ListedDevice | "new" | null>(null);
  const close = () => setOpen(null);

  function rowFor(device: ListedDevice) {
    const kind = t(`devices.kinds.${device.kind}`);
    const used = lastUsed(device.lastUsedAt);
    return (
      <Row
        key={device.id}
        icon={deviceIcons[device.kind]}
        title={device.name}
        subtitle={device.name.startsWith(kind) ? used : `${kind} · ${used}`}
        trailing={device.isLocked && <Badge tone="neutral" label={t("devices.locked")} />}
        onPress={() => setOpen(device)}
      />
    );
  }

  return (
    <OwnerScreen
      title={t("devices.title")}
      footer={<Button icon="add" label={t("devices.add")} onPress={() => setOpen("new")} />}
    >
      <QueryState query={devices}>
        {({ items }) =>
          items.length > 0 ? (
            <RowsCard title={t("devices.pairedOnes")}>{items.map(rowFor)}</RowsCard>
          ) : (
            <EmptyState
              icon="tablet-landscape-outline"
              title={t("devices.none")}
              message={t("devices.noneHelp")}
            />
          )
        }
      </QueryState>
      {open === "new" ? (
        <AddDeviceSheet taken={devices.data?.items.map(({ name }) => name) ?? []} onClose={close} />
      ) : (
        open && <DeviceSheet device={open} onClose={close} />
      )}
    </OwnerScreen>
  );
}
