import type { User } from "@store-stamp/contract/auth/user";
import { displayPhone } from "@store-stamp/contract/phone";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import DeleteAccountRow from "@/components/account/DeleteAccountRow";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";

import SignOutRow from "./SignOutRow";

interface SessionCardProps {
  user: User;
}

export default function SessionCard({ user }: SessionCardProps) {
  const { t } = useTranslation();
  return (
    <RowsCard title={t("settings.account")}>
      <Row icon="call-outline" title={displayPhone(user.phone)} subtitle={t("common.phone")} />
      <Row
        icon="phone-portrait-outline"
        title={t("devices.own.title")}
        subtitle={t("devices.own.help")}
        onPress={() => router.push("/sign-ins")}
      />
      <SignOutRow />
      <DeleteAccountRow />
    </RowsCard>
  );
}
