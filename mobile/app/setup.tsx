import { getSetUp } from "@store-stamp/contract/owner/endpoints";
import { useTranslation } from "react-i18next";

import DeadEnd from "@/components/navigation/DeadEnd";
import SetupForm from "@/components/setup/SetupForm";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useFragmentToken } from "@/hooks/auth/useFragmentToken";

export default function SetupRoute() {
  const { t } = useTranslation();
  const token = useFragmentToken();
  // Asked once, so that the form stays while its own store is being made.
  const isDone = useApiQuery(getSetUp, {}, { staleMs: Infinity }).data?.isDone;
  if (isDone)
    return (
      <DeadEnd
        icon="checkmark"
        tone="brand"
        title={t("setup.used")}
        message={t("setup.usedHelp")}
      />
    );
  if (token) return <SetupForm setupToken={token} />;
  return (
    <DeadEnd icon="link-outline" title={t("setup.noToken")} message={t("setup.noTokenHelp")} />
  );
}
