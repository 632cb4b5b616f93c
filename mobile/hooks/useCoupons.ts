import {
  claimCoupon,
  listMyCoupons,
  listNearbyOffers,
  listStoreOffers,
} from "@store-stamp/contract/coupons/endpoints";
import { useTranslation } from "react-i18next";

import { useUser } from "@/store/session";
import { announce } from "@/utils/announce";

import { useApiMutation } from "./useApiMutation";
import { useApiPages } from "./useApiPages";

/** The signed-in user's coupons, which are kept on the device. */
export function useMyCoupons({ poll = false } = {}) {
  return useApiPages(listMyCoupons, useUser() && {}, { offlineCopy: true, poll });
}

export function useClaim() {
  const { t } = useTranslation();
  return useApiMutation(claimCoupon, {
    refreshes: [listMyCoupons, listStoreOffers, listNearbyOffers],
    onSuccess: () => announce(t("coupons.claimed")),
  });
}

export type Claim = ReturnType<typeof useClaim>;
