import { groupDigits } from "@store-stamp/contract/language";
import { downloadOwnBackup } from "@store-stamp/contract/owner/endpoints";
import type { ServerStatus } from "@store-stamp/contract/owner/status";
import { useTranslation } from "react-i18next";

import ExportRow from "@/components/imports/ExportRow";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useServerInfo } from "@/hooks/api/useServerInfo";
import { useUser } from "@/store/session";
import { formatMoment } from "@/utils/format";
import { saveFile } from "@/utils/saveFile";

const messageTones = { off: "neutral", ok: "brand", partial: "warn", down: "danger" } as const;

interface StatusRowsProps {
  status: ServerStatus;
}

export default function StatusRows({
  status: { messages, backup, disk, isOnlyStore },
}: StatusRowsProps) {
  const { t } = useTranslation();
  const isOwner = useUser()?.isOwner;
  const server = useServerInfo();
  const links = !server?.publicUrl
    ? "linksOff"
    : server.linksNeedWifi
      ? "linksOnWifi"
      : "linksPublic";
  return (
    <RowsCard>
      <Row
        icon="chatbubble-outline"
        tone={messages.limitReached ? "danger" : messageTones[messages.state]}
        title={t("owner.status.messages")}
        subtitle={t(`owner.status.sending.${messages.limitReached ? "limited" : messages.state}`, {
          sent: groupDigits(messages.sentToday),
          limit: groupDigits(messages.dailyLimit),
          waiting: groupDigits(messages.waiting),
          since: messages.failingSince && formatMoment(messages.failingSince),
        })}
      />
      {backup && (
        <Row
          icon="archive-outline"
          tone={backup.isFailing ? "danger" : "brand"}
          title={t("owner.status.backup")}
          subtitle={
            backup.lastAt
              ? t("owner.status.lastBackup", { moment: formatMoment(backup.lastAt) })
              : t(backup.isFailing ? "owner.trouble.backup" : "owner.status.noBackup")
          }
        />
      )}
      {isOwner && isOnlyStore && saveFile && (
        <ExportRow
          endpoint={downloadOwnBackup}
          extension="backup"
          icon="download-outline"
          title={t("owner.status.backupFile")}
          subtitle={t("owner.status.backupFileHelp")}
        />
      )}
      {disk && (
        <Row
          icon="server-outline"
          tone={disk === "ok" ? "brand" : "danger"}
          title={t("owner.status.disk")}
          subtitle={t(
            (
              {
                ok: "owner.status.diskOk",
                low: "owner.trouble.diskLow",
                full: "owner.trouble.diskFull",
              } as const
            )[disk],
          )}
        />
      )}
      {server && (
        <Row
          icon="qr-code-outline"
          tone={server.publicUrl ? "brand" : "neutral"}
          title={t("owner.status.links")}
          subtitle={t(`owner.status.${links}`)}
        />
      )}
    </RowsCard>
  );
}
