import { displayPhone } from "@store-stamp/contract/phone";
import { privacyVersion } from "@store-stamp/contract/privacy";
import { getStore } from "@store-stamp/contract/stores/endpoints";
import { joinWaitlist } from "@store-stamp/contract/waitlist/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import PrivacyText from "@/components/pad/PrivacyText";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import OfflineBanner from "@/components/ui/OfflineBanner";
import PhoneField from "@/components/ui/PhoneField";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOnline } from "@/hooks/api/useOnline";
import { useFormField } from "@/hooks/form/useFormField";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useLine, useMyWaitAt } from "@/hooks/waitlist/useWait";
import { useUser } from "@/store/session";

import LineSummaryCard from "./LineSummaryCard";
import PartySizeSelector, { usualPartySize } from "./PartySizeSelector";

interface JoinFormProps {
  storeId: string;
}

/** A signed-in customer joins with their own number. */
export default function JoinForm({ storeId }: JoinFormProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const phone = useUser()?.phone ?? "";
  const store = useApiQuery(getStore, { params: { storeId } }).data;
  const line = useLine(storeId, { poll: true });
  const mine = useMyWaitAt(storeId);
  const title = store ? t("wait.title", { store: store.name }) : t("wait.plainTitle");

  const form = useSchemaForm(joinWaitlist.body, {
    storeId,
    partySize: usualPartySize,
    privacyVersion,
  });
  const size = useFormField({ control: form.control, name: "partySize" });
  const partySize = Number(size.value);
  const join = useApiMutation(joinWaitlist, {
    label: title,
    onSuccess: ({ id }) => router.replace(`/wait/${id}`),
  });

  const seeMine = mine && (
    <Button
      variant="ghost"
      size="small"
      label={t("wait.join.seeMine")}
      onPress={() => router.replace(`/wait/${mine.id}`)}
    />
  );
  const footer = (
    <>
      <OfflineBanner />
      <Banner tone="danger" message={join.error?.message} action={seeMine} />
      {mine && join.isIdle && (
        <Banner message={t("wait.join.holding", { number: mine.queueNo })} action={seeMine} />
      )}
      <Button
        label={t("wait.join.submit", { count: partySize })}
        loading={join.isPending}
        disabled={!online || line.data?.state !== "open"}
        onPress={form.handleSubmit((body) => join.mutate({ body }))}
      />
    </>
  );

  return (
    <Screen header={<BackHeader title={title} fallback={`/store/${storeId}`} />} footer={footer}>
      <QueryState compact query={line}>
        {(loaded) => <LineSummaryCard line={loaded} partySize={partySize} />}
      </QueryState>
      <Card>
        <PartySizeSelector value={partySize} onChange={size.onChange} />
      </Card>
      <Card>
        <PhoneField readOnly value={displayPhone(phone)} hint={t("wait.join.phoneHint")} />
        <PrivacyText />
      </Card>
    </Screen>
  );
}
