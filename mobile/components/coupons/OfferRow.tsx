import type { Offer } from "@store-stamp/contract/coupons/coupon";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import { useOnline } from "@/hooks/api/useOnline";
import { useSignIn } from "@/hooks/auth/useSignIn";
import type { Claim } from "@/hooks/coupons/useCoupons";
import { useUser } from "@/store/session";
import { formatDistance } from "@/utils/format";

import CouponRow from "./CouponRow";

interface OfferRowProps {
  offer: Offer;
  /** The list's, which also shows its error: a refused coupon leaves the list. */
  claim: Claim;
}

export default function OfferRow({ offer, claim }: OfferRowProps) {
  const { t } = useTranslation();
  const user = useUser();
  const signIn = useSignIn();
  const online = useOnline();
  const { id, title, storeName, distanceMeters } = offer;
  const isChosen = claim.variables?.params.id === id;
  return (
    <CouponRow
      coupon={offer}
      opensStore={distanceMeters !== null}
      ended={offer.used}
      caption={
        distanceMeters === null ? undefined : `${storeName} · ${formatDistance(distanceMeters)}`
      }
    >
      {offer.held || (isChosen && claim.isSuccess) ? (
        <Badge
          tone={offer.used ? "neutral" : "brand"}
          label={t(offer.used ? "coupons.used" : "coupons.held")}
        />
      ) : (
        <Button
          size="medium"
          label={t("coupons.claim")}
          aria-label={t("coupons.claimLabel", { title })}
          loading={isChosen && claim.isPending}
          disabled={!online}
          onPress={user ? () => claim.mutate({ params: { id } }, { label: title }) : signIn}
        />
      )}
    </CouponRow>
  );
}
