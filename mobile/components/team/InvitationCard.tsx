import {
  getInvitation,
  inviteEmployee,
  type TeamMember,
} from "@store-stamp/contract/team/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { inFours } from "@/components/devices/deviceText";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";
import { formatTime } from "@/utils/format";

import { employeeName } from "./employeeName";

interface InvitationCardProps {
  members: TeamMember[];
}

export default function InvitationCard({ members }: InvitationCardProps) {
  const { t } = useTranslation();
  const storeId = useOwnStoreId();
  const [{ before, madeAt }, setMade] = useState({ before: members, madeAt: 0 });
  const invite = useApiMutation(inviteEmployee, {
    onSuccess: () => setMade({ before: members, madeAt: Date.now() }),
  });
  const newcomer = members.find(
    ({ id, maskedPhone }) => maskedPhone && !before.some((known) => known.id === id),
  );
  const status = useApiQuery(getInvitation, invite.data ? { params: { storeId } } : null, {
    poll: 2_000,
  });
  // An answer from before the code was made is about the last one.
  const isOver = status.data?.isOpen === false && status.dataUpdatedAt > madeAt;
  const invitation = !isOver && invite.data;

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
            {inFours(invitation.code)}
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
      {invite.data && isOver && !newcomer && <Banner tone="neutral" message={t("team.codeOver")} />}
      <Banner tone="danger" message={invite.error?.message} />
      <Button
        variant="secondary"
        label={t(invitation ? "team.makeAnother" : "team.makeCode")}
        loading={invite.isPending}
        onPress={() => invite.mutate({ params: { storeId } })}
      />
    </Card>
  );
}
