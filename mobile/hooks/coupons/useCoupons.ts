import { claimCoupon, listMyCoupons } from "@store-stamp/contract/coupons/endpoints";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useUser } from "@/store/session";
import { announce } from "@/utils/announce";

/** The signed-in user's coupons, which are kept on the device. */
export function useMyCoupons({ poll = false } = {}) {
  return useApiPages(listMyCoupons, useUser() && {}, { offlineCopy: true, poll });
}

export function useClaim() {
  const { t } = useTranslation();
  return useApiMutation(claimCoupon, { onSuccess: () => announce(t("coupons.claimed")) });
}

export type Claim = ReturnType<typeof useClaim>;
