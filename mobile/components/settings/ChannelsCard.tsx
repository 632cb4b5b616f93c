import { updateMe } from "@store-stamp/contract/auth/endpoints";
import type { User } from "@store-stamp/contract/auth/user";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import RowsCard from "@/components/ui/RowsCard";
import Text from "@/components/ui/Text";
import ToggleRow from "@/components/ui/ToggleRow";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { refreshSessionUser } from "@/store/session";

const switches = [
  { channel: "push", setting: "notifyPush", icon: "notifications-outline" },
  { channel: "messenger", setting: "notifyMessenger", icon: "chatbubble-ellipses-outline" },
  { channel: "sms", setting: "notifySms", icon: "mail-outline" },
] as const;

interface ChannelsCardProps {
  user: User;
}

export default function ChannelsCard({ user }: ChannelsCardProps) {
  const { t } = useTranslation();
  const save = useApiMutation(updateMe, { onSuccess: refreshSessionUser });
  // A switch moves at once, and moves back if the save fails.
  const saving = save.isPending ? save.variables.body : undefined;
  const shown = { ...user, ...saving };

  return (
    <RowsCard title={t("settings.channels")}>
      {switches.map(({ channel, setting, icon }) => (
        <ToggleRow
          key={channel}
          icon={icon}
          title={t(`notices.channels.${channel}`)}
          value={shown[setting]}
          onChange={(on) => save.mutate({ body: { ...saving, [setting]: on } })}
        />
      ))}
      <View className="gap-3 py-3">
        <Text variant="caption">{t("settings.channelsHelp")}</Text>
        {!switches.some(({ setting }) => shown[setting]) && (
          <Banner tone="warn" message={t("settings.channelsOff")} />
        )}
        <Banner tone="danger" message={save.error?.message} />
      </View>
    </RowsCard>
  );
}
