import { listNearbyOffers } from "@store-stamp/contract/coupons/endpoints";
import { useTranslation } from "react-i18next";

import LocationPrompt from "@/components/store/LocationPrompt";
import Spinner from "@/components/ui/Spinner";
import { useApiPages } from "@/hooks/api/useApiPages";
import { usePosition } from "@/hooks/store/usePosition";

import OfferList from "./OfferList";

export default function NearbyCoupons() {
  const { t } = useTranslation();
  const device = usePosition();
  const { position, state, asked } = device;
  const offers = useApiPages(listNearbyOffers, position && { query: position }, {
    keepPrevious: true,
  });

  if (position) return <OfferList offers={offers} emptyMessage={t("coupons.noNearbyHelp")} />;
  if (state === "locating" && !asked) return <Spinner />;
  return <LocationPrompt device={device} message={t("coupons.needsLocation")} />;
}
