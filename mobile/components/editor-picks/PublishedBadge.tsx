import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";

interface PublishedBadgeProps {
  published: boolean;
}

export default function PublishedBadge({ published }: PublishedBadgeProps) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={published ? "brand" : "neutral"}
      label={t(published ? "editorPicks.published" : "editorPicks.draft")}
    />
  );
}
