import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";

interface RecoveryKeyCardProps {
  recoveryKey: string;
}

export default function RecoveryKeyCard({ recoveryKey }: RecoveryKeyCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text>{t("owner.recovery.about")}</Text>
      <Text selectable variant="heading" color="brand" className="py-4 text-center tracking-wider">
        {recoveryKey}
      </Text>
      <Banner tone="warn" icon="key-outline" message={t("owner.recovery.keep")} />
    </Card>
  );
}
