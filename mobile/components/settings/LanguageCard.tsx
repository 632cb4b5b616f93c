import { useTranslation } from "react-i18next";

import Card from "@/components/ui/Card";
import PillSelector from "@/components/ui/PillSelector";
import { usePreferences } from "@/store/preferences";

export default function LanguageCard() {
  const { t } = useTranslation();
  const language = usePreferences((preferences) => preferences.language);
  return (
    <Card title={t("settings.language")}>
      <PillSelector
        role="radio"
        layout="fill"
        label={t("settings.language")}
        // Each language names itself, so that it can be found from the other.
        options={[
          { value: "device", label: t("settings.followDevice") },
          { value: "ko", label: "한국어" },
          { value: "en", label: "English" },
        ]}
        value={language ?? "device"}
        onChange={(choice) =>
          usePreferences.setState({ language: choice === "device" ? null : choice })
        }
      />
    </Card>
  );
}
