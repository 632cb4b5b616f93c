import type { Offer } from "@store-stamp/contract/loyalty/promotion";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";

interface OfferBannerProps {
  /** Nothing is drawn without one. */
  offer: Offer | null;
  large?: boolean;
}

/** The promotion that is running, for customers. */
export default function OfferBanner({ offer, large }: OfferBannerProps) {
  const { t } = useTranslation();
  if (!offer) return null;
  return (
    <View className="max-w-full flex-row items-center gap-2 rounded-2xl border border-warn-line bg-warn-soft px-3.5 py-2.5">
      <Icon name="flash" size={large ? 24 : 18} color="warn-bright" />
      <Text variant={large ? "section" : "label"} color="warn" className="shrink">
        {t("promotions.runningNow", { title: offer.title, multiplier: offer.multiplier })}
      </Text>
    </View>
  );
}
