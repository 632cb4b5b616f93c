import { useTranslation } from "react-i18next";

import DisplayBoard from "@/components/display/DisplayBoard";
import IconButton from "@/components/ui/IconButton";
import { goBack } from "@/utils/goBack";

export default function StaffDisplayRoute() {
  const { t } = useTranslation();
  const leave = () => goBack("/staff/waitlist");
  return (
    <DisplayBoard
      action={<IconButton icon="close" variant="ghost" label={t("common.close")} onPress={leave} />}
    />
  );
}
