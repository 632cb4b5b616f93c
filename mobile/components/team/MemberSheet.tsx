import {
  changeTeamMember,
  handOverStore,
  removeTeamMember,
  type TeamMember,
} from "@store-stamp/contract/team/endpoints";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import ChoiceTile from "@/components/ui/ChoiceTile";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Sheet from "@/components/ui/Sheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOwnStoreId } from "@/store/session";

import { employeeName } from "./employeeName";

type Action = "promote" | "handOver" | "demote" | "remove" | "leave";

interface MemberSheetProps {
  member: TeamMember;
  isMe: boolean;
  hasOtherOwner: boolean;
  onClose: () => void;
}

export default function MemberSheet({ member, isMe, hasOtherOwner, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const params = { storeId: useOwnStoreId(), userId: member.id };
  const isNameOnly = member.maskedPhone === null;
  const [action, setAction] = useState<Action | null>(isNameOnly ? "remove" : null);

  const afterwards = {
    onSuccess() {
      onClose();
      // This screen is for owners, which the caller no longer is.
      if (isMe || action === "handOver")
        router.dismissTo(action === "leave" ? "/" : "/staff/store");
    },
  };
  const change = useApiMutation(changeTeamMember, afterwards);
  const handOver = useApiMutation(handOverStore, afterwards);
  const remove = useApiMutation(removeTeamMember, afterwards);
  const removes = action === "remove" || action === "leave";
  const request = removes ? remove : action === "handOver" ? handOver : change;

  function confirm() {
    if (removes) remove.mutate({ params });
    else if (action === "handOver") handOver.mutate({ params });
    else change.mutate({ params, body: { isOwner: action === "promote" } });
  }

  const title = employeeName(member);
  if (member.isOwner && !hasOtherOwner) {
    return (
      <Sheet open title={title} onClose={onClose}>
        <Banner tone="neutral" message={t("team.onlyOwner")} />
      </Sheet>
    );
  }
  const actions: Action[] = member.isOwner
    ? ["demote", isMe ? "leave" : "remove"]
    : isNameOnly
      ? ["remove"]
      : ["promote", "handOver", "remove"];
  return (
    <ConfirmSheet
      open
      title={title}
      subtitle={(member.name && member.maskedPhone) ?? undefined}
      confirmLabel={action ? t(`team.actions.${action}`) : t("common.confirm")}
      destructive={removes}
      disabled={!action}
      loading={request.isPending}
      error={request.error?.message}
      onConfirm={confirm}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={title} className="gap-2">
        {actions.map((one) => (
          <ChoiceTile
            key={one}
            label={t(`team.actions.${one}`)}
            subtitle={t(`team.effects.${isNameOnly ? "removeName" : one}`)}
            selected={one === action}
            onPress={() => setAction(one)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
