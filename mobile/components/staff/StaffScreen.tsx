import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import SoundOffButton from "@/components/duty/SoundOffButton";
import TroubleButton from "@/components/owner/TroubleButton";
import IconButton from "@/components/ui/IconButton";
import PillSelector from "@/components/ui/PillSelector";
import Screen, { type ScreenProps } from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useArrivals } from "@/hooks/duty/useArrivals";
import { useCounterLayout } from "@/hooks/keypad/useCounterLayout";
import { useOwnStore } from "@/hooks/store/useOwnStore";
import { useIsWide } from "@/hooks/ui/useIsWide";
import { useDevice } from "@/store/session";

const sections = ["earn", "waitlist", "orders", "customers", "store"] as const;
const roomyRowWidth = 1_150;

interface StaffScreenProps extends Omit<ScreenProps, "header" | "wide"> {
  section: (typeof sections)[number];
  /** A button of this section's own, in the header. */
  action?: ReactNode;
  /** Drawn over the store's name, where it moves nothing and covers no button. */
  overName?: ReactNode;
}

/** A `Screen` under the store's name and the five sections of staff mode. */
export default function StaffScreen({ section, action, overName, ...screen }: StaffScreenProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  // An upright tablet has no room for both a store's name and the sections.
  const inOneRow = useCounterLayout() !== "upright" && isWide;
  const device = useDevice();
  const store = useOwnStore({ staysOpen: true }).data;
  const arrivals = useArrivals();

  function tabFor(value: StaffScreenProps["section"]) {
    const label = t(`staff.sections.${value}`);
    if ((value !== "waitlist" && value !== "orders") || !arrivals?.[value].length)
      return { value, label };
    const count = arrivals[value].length;
    return {
      value,
      label,
      count,
      "aria-label": `${label}, ${t(`duty.count.${value}`, { count })}`,
    };
  }

  const pills = (
    <PillSelector
      label={t("staff.mode")}
      layout={inOneRow ? "wrap" : "fill"}
      options={sections.map(tabFor)}
      value={section}
      onChange={(next) => {
        if (next !== section) router.replace(next === "earn" ? "/staff" : `/staff/${next}`);
      }}
    />
  );
  const header = (
    <>
      <View className="flex-row items-center gap-2">
        <View className="min-h-11 flex-1 justify-center">
          <Text variant={isWide ? "title" : "heading"} role="heading" numberOfLines={1}>
            {store?.name ?? t("staff.mode")}
          </Text>
          {overName && <View className="absolute inset-x-0 top-0">{overName}</View>}
        </View>
        <TroubleButton hasRoom={inOneRow ? width >= roomyRowWidth : isWide} />
        {isWide && (store?.services.waitlist || store?.services.order) && <SoundOffButton />}
        {action}
        {inOneRow && pills}
        {!device && (
          <IconButton
            icon="home-outline"
            label={t("staff.leave")}
            onPress={() => router.dismissTo("/")}
          />
        )}
      </View>
      {!inOneRow && pills}
    </>
  );
  return <Screen wide header={header} {...screen} />;
}
