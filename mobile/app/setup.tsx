import { useTranslation } from "react-i18next";

import DeadEnd from "@/components/navigation/DeadEnd";
import SetupForm from "@/components/setup/SetupForm";
import { useFragmentToken } from "@/hooks/auth/useFragmentToken";

export default function SetupRoute() {
  const { t } = useTranslation();
  const token = useFragmentToken();
  if (token) return <SetupForm setupToken={token} />;
  return (
    <DeadEnd icon="link-outline" title={t("setup.noToken")} message={t("setup.noTokenHelp")} />
  );
}
