import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useUser } from "@/store/session";

const tools = [
  { href: "/staff/report", icon: "bar-chart-outline", title: "report.title", help: "report.help" },
  { href: "/staff/team", icon: "people-outline", title: "team.title", help: "team.help" },
  {
    href: "/staff/import",
    icon: "cloud-upload-outline",
    title: "imports.title",
    help: "imports.help",
  },
  {
    href: "/staff/export",
    icon: "download-outline",
    title: "imports.exportTitle",
    help: "imports.exportHelp",
  },
] as const;

export default function OwnerToolsCard() {
  const { t } = useTranslation();
  if (!useUser()?.isOwner) return null;
  return (
    <RowsCard title={t("team.ownerTools")}>
      {tools.map(({ href, icon, title, help }) => (
        <Row
          key={href}
          icon={icon}
          title={t(title)}
          subtitle={t(help)}
          onPress={() => router.push(href)}
        />
      ))}
    </RowsCard>
  );
}
