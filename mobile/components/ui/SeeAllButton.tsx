import { useTranslation } from "react-i18next";

import Button from "./Button";

interface SeeAllButtonProps {
  /** The section's title, for screen readers. */
  of: string;
  onPress: () => void;
}

/** The `action` of a card that shows the first few of a list. */
export default function SeeAllButton({ of: title, onPress }: SeeAllButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      variant="ghost"
      size="small"
      className="-my-2 -mr-2"
      label={t("common.seeAll")}
      aria-label={`${title} ${t("common.seeAll")}`}
      onPress={onPress}
    />
  );
}
