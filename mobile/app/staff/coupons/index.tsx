import { listIssuedCoupons } from "@store-stamp/contract/coupons/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import CouponsOffBanner from "@/components/coupons/CouponsOffBanner";
import IssuedCouponRow from "@/components/coupons/IssuedCouponRow";
import BackHeader from "@/components/ui/BackHeader";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import Screen from "@/components/ui/Screen";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useOwnStoreId } from "@/store/session";

export default function IssuedCouponsRoute() {
  const { t } = useTranslation();
  const coupons = useApiPages(listIssuedCoupons, { params: { storeId: useOwnStoreId() } });
  return (
    <Screen
      scroll={false}
      header={<BackHeader title={t("coupons.editor.title")} fallback="/staff/store" />}
      footer={
        <>
          <Button
            variant="secondary"
            size="medium"
            label={t("coupons.counter.title")}
            onPress={() => router.push("/staff/coupons/use")}
          />
          <Button
            icon="add"
            label={t("coupons.editor.add")}
            onPress={() => router.push("/staff/coupons/new")}
          />
        </>
      }
    >
      <CouponsOffBanner />
      <PagedList
        inCard
        query={coupons}
        renderItem={(coupon) => <IssuedCouponRow coupon={coupon} />}
        empty={
          <EmptyState
            icon="ticket-outline"
            title={t("coupons.editor.none")}
            message={t("coupons.editor.noneHelp")}
          />
        }
      />
    </Screen>
  );
}
