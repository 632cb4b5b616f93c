import { useTranslation } from "react-i18next";

import Card from "@/components/ui/Card";
import PillSelector from "@/components/ui/PillSelector";
import { useCounterTablet } from "@/hooks/devices/useCounterTablet";
import { usePreferences } from "@/store/preferences";

/** In a store with several counter tablets: the one that stands beside this keypad. */
export default function CounterTabletCard() {
  const { t } = useTranslation();
  const { tablets, tablet } = useCounterTablet();
  if (tablets.length < 2) return null;
  return (
    <Card title={t("devices.ask.sendTo")}>
      <PillSelector
        role="radio"
        layout="wrap"
        label={t("devices.ask.sendTo")}
        options={tablets.map(({ id, name }) => ({ value: id, label: name }))}
        value={tablet?.id}
        onChange={(counterTabletId) => usePreferences.setState({ counterTabletId })}
      />
    </Card>
  );
}
