import { inviteEmployee, type TeamMember } from "@store-stamp/contract/team/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOwnStoreId } from "@/store/session";
import { formatTime } from "@/utils/format";

import { employeeName } from "./employeeName";

interface InvitationCardProps {
  members: TeamMember[];
}

export default function InvitationCard({ members }: InvitationCardProps) {
  const { t } = useTranslation();
  const storeId = useOwnStoreId();
  const [before, setBefore] = useState(members);
  const invite = useApiMutation(inviteEmployee, { onSuccess: () => setBefore(members) });
  const newcomer = members.find(({ id }) => !before.some((known) => known.id === id));
  const invitation = !newcomer && invite.data;

  return (
    <Card title={t("team.invite")}>
      <Text color="muted">{t("team.inviteHelp")}</Text>
      {invitation && (
        <View
          role="status"
          className="items-center rounded-2xl border border-brand-line bg-brand-soft p-4"
        >
          <Text variant="caption">{t("team.code")}</Text>
          <Text variant="figure" selectable className="text-center md:tracking-widest">
            {invitation.code.replace(/^\d{4}/, "$& ")}
          </Text>
          <Text variant="caption">
            {t("team.codeLasts", { time: formatTime(invitation.expiresAt) })}
          </Text>
        </View>
      )}
      <Banner
        icon="checkmark-circle"
        message={newcomer && t("team.joined", { name: employeeName(newcomer) })}
      />
      <Banner tone="danger" message={invite.error?.message} />
      <Button
        variant={invitation ? "secondary" : "primary"}
        label={t(invitation ? "team.makeAnother" : "team.makeCode")}
        loading={invite.isPending}
        onPress={() => invite.mutate({ params: { storeId } })}
      />
    </Card>
  );
}
