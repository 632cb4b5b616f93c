import { storeScreenPath } from "@store-stamp/contract/stores/directoryEndpoints";
import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ThisDeviceCards from "@/components/devices/ThisDeviceCards";
import { ruleSummary } from "@/components/keypad/keypadText";
import FirstStepsCard from "@/components/owner/FirstStepsCard";
import { offerName } from "@/components/promotions/promotionText";
import type { IconName } from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useOwnRule } from "@/hooks/keypad/useOwnRule";
import { useOwnStoreId, useUser } from "@/store/session";

function link(href: Href, icon: IconName, title: string, subtitle?: string) {
  return <Row {...{ icon, title, subtitle }} onPress={() => router.push(href)} />;
}

/** Every editor of the store, the most used first. A tablet shows two columns. */
export default function StoreTools() {
  const { t } = useTranslation();
  const rule = useOwnRule().data;
  const storeId = useOwnStoreId();
  const isOwner = useUser()?.isOwner;
  const column = "gap-3 md:flex-1";

  return (
    <View className="gap-3 md:flex-row">
      <View className={column}>
        {isOwner && <FirstStepsCard />}
        <RowsCard title={t("staff.groups.rewards")}>
          {link("/staff/rule", "ribbon-outline", t("ruleEditor.title"), rule && ruleSummary(rule))}
          {link(
            "/staff/promotions",
            "flash-outline",
            t("promotions.title"),
            rule?.promotion ? offerName(rule.promotion) : t("promotions.help"),
          )}
          {isOwner &&
            link(
              "/staff/card-look",
              "color-palette-outline",
              t("cardLook.title"),
              t("cardLook.help"),
            )}
          {link(
            "/staff/coupons",
            "ticket-outline",
            t("coupons.editor.title"),
            t("coupons.editor.help"),
          )}
          {isOwner &&
            link("/staff/report", "bar-chart-outline", t("report.title"), t("report.help"))}
        </RowsCard>
        <RowsCard title={t("staff.groups.running")}>
          {link("/staff/menu", "restaurant-outline", t("menu.editor.title"), t("menu.editor.help"))}
          {link("/staff/hours", "time-outline", t("running.hours.title"), t("running.hours.help"))}
          {link(
            "/staff/services",
            "toggle-outline",
            t("running.services.title"),
            t("running.services.help"),
          )}
          {isOwner && link("/staff/team", "people-outline", t("team.title"), t("team.help"))}
          {isOwner &&
            link(
              "/staff/devices",
              "tablet-landscape-outline",
              t("devices.title"),
              t("devices.help"),
            )}
        </RowsCard>
      </View>
      <View className={column}>
        <RowsCard title={t("staff.groups.page")}>
          {link(
            "/staff/details",
            "storefront-outline",
            t("store.editor.details"),
            t("store.editor.detailsHelp"),
          )}
          {link("/staff/posts", "newspaper-outline", t("menu.kinds.post"), t("menu.posts.help"))}
          {link("/staff/qr", "qr-code-outline", t("store.editor.qr"), t("store.editor.qrHelp"))}
          {link(storeScreenPath(storeId), "eye-outline", t("store.editor.preview"))}
        </RowsCard>
        {isOwner && (
          <RowsCard title={t("staff.groups.data")}>
            {link("/staff/import", "cloud-upload-outline", t("imports.title"), t("imports.help"))}
            {link(
              "/staff/export",
              "download-outline",
              t("imports.exportTitle"),
              t("imports.exportHelp"),
            )}
          </RowsCard>
        )}
        <RowsCard title={t("staff.groups.safety")}>
          {link("/staff/status", "pulse-outline", t("owner.status.title"), t("owner.status.help"))}
          {isOwner &&
            link(
              "/staff/recovery",
              "key-outline",
              t("owner.recovery.title"),
              t("owner.recovery.help"),
            )}
        </RowsCard>
        <ThisDeviceCards />
      </View>
    </View>
  );
}
