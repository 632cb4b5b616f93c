import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";

interface ReadingStateProps {
  isReading: boolean;
  error?: string;
  retry?: () => void;
}

export default function ReadingState({ isReading, error, retry }: ReadingStateProps) {
  const { t } = useTranslation();
  if (isReading)
    return <Banner tone="neutral" icon="hourglass-outline" message={t("imports.reading")} />;
  return (
    <Banner
      tone="danger"
      message={error}
      action={
        retry && <Button variant="ghost" size="small" label={t("common.retry")} onPress={retry} />
      }
    />
  );
}
