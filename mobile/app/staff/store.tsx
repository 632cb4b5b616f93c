import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import RuleRow from "@/components/rule/RuleRow";
import MenuEditorRows from "@/components/menuEditor/MenuEditorRows";
import RunningCard from "@/components/services/RunningCard";
import OwnerToolsCard from "@/components/staff/OwnerToolsCard";
import StaffScreen from "@/components/staff/StaffScreen";
import StorePageRows from "@/components/store-editor/StorePageRows";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";

export default function StaffStoreRoute() {
  const { t } = useTranslation();
  return (
    <StaffScreen section="store">
      <RunningCard />
      <OwnerToolsCard />
      <StorePageRows />
      <MenuEditorRows />
      <RowsCard>
        <RuleRow />
        <Row
          icon="ticket-outline"
          title={t("coupons.editor.title")}
          subtitle={t("coupons.editor.help")}
          onPress={() => router.push("/staff/coupons")}
        />
        <Row icon="home-outline" title={t("staff.leave")} onPress={() => router.dismissTo("/")} />
      </RowsCard>
    </StaffScreen>
  );
}
