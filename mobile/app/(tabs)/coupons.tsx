import { useState } from "react";
import { useTranslation } from "react-i18next";

import LastStoreCoupons from "@/components/coupons/LastStoreCoupons";
import MyCoupons from "@/components/coupons/MyCoupons";
import NearbyCoupons from "@/components/coupons/NearbyCoupons";
import SignInPrompt from "@/components/navigation/SignInPrompt";
import PillSelector from "@/components/ui/PillSelector";
import Screen from "@/components/ui/Screen";
import TitleHeader from "@/components/ui/TitleHeader";
import { useUser } from "@/store/session";

const segments = ["mine", "store", "nearby"] as const;

export default function CouponsRoute() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof segments)[number]>("mine");
  const header = <TitleHeader title={t("tabs.coupons")} />;

  if (!useUser()) {
    return (
      <Screen header={header}>
        <SignInPrompt message={t("coupons.signIn")} />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} header={header}>
      <PillSelector
        layout="fill"
        label={t("tabs.coupons")}
        options={segments.map((value) => ({ value, label: t(`coupons.segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === "mine" && <MyCoupons onFindNearby={() => setSegment("nearby")} />}
      {segment === "store" && <LastStoreCoupons />}
      {segment === "nearby" && <NearbyCoupons />}
    </Screen>
  );
}
