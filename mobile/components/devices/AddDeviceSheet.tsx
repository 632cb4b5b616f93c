import { type DeviceKind, deviceKinds } from "@store-stamp/contract/devices/device";
import { issuePairingCode } from "@store-stamp/contract/devices/pairing";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import FormTextField from "@/components/form/FormTextField";
import ChoiceTile from "@/components/ui/ChoiceTile";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useOwnStoreId } from "@/store/session";

import PairingCodeSheet from "./PairingCodeSheet";

interface AddDeviceSheetProps {
  /** The names of the store's devices, so that the one suggested is new. */
  taken: string[];
  onClose: () => void;
}

export default function AddDeviceSheet({ taken, onClose }: AddDeviceSheetProps) {
  const { t } = useTranslation();
  const storeId = useOwnStoreId();

  function suggestName(kind: DeviceKind): string {
    const plain = t(`devices.kinds.${kind}`);
    let name = plain;
    for (let number = 2; taken.includes(name); number += 1) name = `${plain} ${number}`;
    return name;
  }

  const form = useSchemaForm(issuePairingCode.body, { kind: "staff", name: suggestName("staff") });
  const chosen = useWatch({ control: form.control, name: "kind" });
  const issue = useApiMutation(issuePairingCode);
  const submit = form.handleSubmit((body) => issue.mutate({ params: { storeId }, body }));

  function choose(kind: DeviceKind) {
    if (form.getValues("name") === suggestName(chosen)) form.setValue("name", suggestName(kind));
    form.setValue("kind", kind);
  }

  if (issue.isSuccess)
    return (
      <PairingCodeSheet title={issue.variables.body.name} pairing={issue.data} onClose={onClose} />
    );
  return (
    <ConfirmSheet
      open
      title={t("devices.add")}
      confirmLabel={t("devices.makeCode")}
      loading={issue.isPending}
      error={issue.error?.message}
      onConfirm={() => void submit()}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t("devices.kind")} className="gap-2">
        {deviceKinds.map((kind) => (
          <ChoiceTile
            key={kind}
            label={t(`devices.kinds.${kind}`)}
            subtitle={t(`devices.kindHelp.${kind}`)}
            selected={kind === chosen}
            onPress={() => choose(kind)}
          />
        ))}
      </View>
      <FormTextField
        control={form.control}
        name="name"
        label={t("devices.name")}
        autoComplete="off"
        onSubmitEditing={() => void submit()}
      />
    </ConfirmSheet>
  );
}
