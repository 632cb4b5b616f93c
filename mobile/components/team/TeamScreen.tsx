import { listTeam, type TeamMember } from "@store-stamp/contract/team/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import OwnerScreen from "@/components/staff/OwnerScreen";
import Badge from "@/components/ui/Badge";
import MoreButton from "@/components/ui/MoreButton";
import QueryState from "@/components/ui/QueryState";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useOwnStoreId, useUser } from "@/store/session";

import AddEmployeeCard from "./AddEmployeeCard";
import { employeeName } from "./employeeName";
import InvitationCard from "./InvitationCard";
import MemberSheet from "./MemberSheet";

function ownersFirst(a: TeamMember, b: TeamMember): number {
  return Number(b.isOwner) - Number(a.isOwner) || employeeName(a).localeCompare(employeeName(b));
}

export default function TeamScreen() {
  const { t } = useTranslation();
  const myId = useUser()?.id;
  const input = { params: { storeId: useOwnStoreId() }, query: { limit: 100 } };
  const team = useApiPages(listTeam, input, { poll: true });
  const [chosen, setChosen] = useState<TeamMember | null>(null);

  return (
    <OwnerScreen title={t("team.title")}>
      <QueryState query={team}>
        {(members) => (
          <>
            <AddEmployeeCard />
            <RowsCard title={t("team.members")}>
              {[...members].sort(ownersFirst).map((member) => (
                <Row
                  key={member.id}
                  title={
                    member.id === myId
                      ? t("team.me", { name: employeeName(member) })
                      : employeeName(member)
                  }
                  subtitle={(member.name && member.maskedPhone) ?? undefined}
                  trailing={
                    <Badge
                      tone={member.isOwner ? "brand" : "neutral"}
                      label={t(member.isOwner ? "team.owner" : "team.employee")}
                    />
                  }
                  onPress={() => setChosen(member)}
                />
              ))}
            </RowsCard>
            <MoreButton query={team} />
            <InvitationCard members={members} />
            {chosen && (
              <MemberSheet
                member={chosen}
                isMe={chosen.id === myId}
                hasOtherOwner={members.some(({ id, isOwner }) => isOwner && id !== chosen.id)}
                onClose={() => setChosen(null)}
              />
            )}
          </>
        )}
      </QueryState>
    </OwnerScreen>
  );
}
