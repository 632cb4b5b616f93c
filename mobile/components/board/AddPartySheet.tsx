import { privacyVersion } from "@store-stamp/contract/privacy";
import { joinWaitlist } from "@store-stamp/contract/waitlist/endpoints";
import { useTranslation } from "react-i18next";

import FormPhoneField from "@/components/form/FormPhoneField";
import PrivacyText from "@/components/pad/PrivacyText";
import Banner from "@/components/ui/Banner";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import ToggleRow from "@/components/ui/ToggleRow";
import OfflineBanner from "@/components/ui/OfflineBanner";
import JoinedTicket from "@/components/waitlist/JoinedTicket";
import PartySizeSelector, { usualPartySize } from "@/components/waitlist/PartySizeSelector";
import { spellJoining } from "@/components/waitlist/waitText";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOnline } from "@/hooks/api/useOnline";
import { useFormField } from "@/hooks/form/useFormField";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useOwnStoreId } from "@/store/session";

interface AddPartySheetProps {
  onClose: () => void;
}

/** Staff add a party by its number, then show it the QR code of its link. */
export default function AddPartySheet({ onClose }: AddPartySheetProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { control, handleSubmit, setValue, clearErrors } = useSchemaForm(joinWaitlist.body, {
    storeId: useOwnStoreId(),
    partySize: usualPartySize,
    phone: "",
    privacyVersion,
  });
  const size = useFormField({ control, name: "partySize" });
  const noPhone = useFormField({ control, name: "noPhone" });
  const join = useApiMutation(joinWaitlist, { label: spellJoining });
  const submit = handleSubmit((body) => {
    // Another guest must not be handed the ticket of a join that had no answer.
    const isAnother = join.isIdle ? body.noPhone : body.phone !== join.variables?.body.phone;
    if (!join.isPending) join.mutate({ body }, { isAnother });
  });

  if (join.data) {
    return (
      <ConfirmSheet
        open
        title={t("board.add.done")}
        confirmLabel={t("common.confirm")}
        onConfirm={onClose}
        onClose={onClose}
      >
        <JoinedTicket wait={join.data} />
        {!join.data.link && <Banner tone="neutral" message={t("board.add.noLinks")} />}
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      open
      title={t("board.add.action")}
      confirmLabel={t("board.add.submit")}
      loading={join.isPending}
      disabled={!online}
      error={join.error?.message}
      onConfirm={submit}
      onClose={onClose}
    >
      <OfflineBanner />
      {!noPhone.value && <FormPhoneField control={control} name="phone" onSubmitEditing={submit} />}
      <ToggleRow
        title={t("board.add.noPhone")}
        subtitle={t("board.add.noPhoneHelp")}
        value={noPhone.value === true}
        onChange={(isOn) => {
          noPhone.onChange(isOn);
          setValue("phone", isOn ? undefined : "");
          clearErrors("phone");
        }}
      />
      <PartySizeSelector value={Number(size.value)} onChange={size.onChange} />
      {!noPhone.value && <PrivacyText />}
    </ConfirmSheet>
  );
}
