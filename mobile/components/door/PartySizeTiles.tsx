import { maxPartySize } from "@store-stamp/contract/waitlist/wait";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Stepper from "@/components/ui/Stepper";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";

const sizeRows = [
  [1, 2, 3],
  [4, 5, 6],
];

interface PartySizeTilesProps {
  value: number;
  /** Leaves the height to the keys below. */
  oneRow: boolean;
  onChange: (size: number) => void;
}

/** The party size on a tablet, large enough for someone standing at arm's length. */
export default function PartySizeTiles({ value, oneRow, onChange }: PartySizeTilesProps) {
  const { t } = useTranslation();
  const label = t("wait.partySize");
  return (
    <View className={`grow gap-3 ${oneRow ? "flex-row items-center" : ""}`}>
      <View role="radiogroup" aria-label={label} className="grow gap-3">
        {(oneRow ? [sizeRows.flat()] : sizeRows).map((sizes, row) => (
          <View key={row} className="grow flex-row gap-3">
            {sizes.map((size) => (
              <Touchable
                key={size}
                role="radio"
                aria-checked={size === value}
                onPress={() => onChange(size)}
                className={`flex-1 items-center justify-center rounded-2xl border-2 py-3 ${size === value ? "border-brand-bright bg-brand-soft" : "border-line"}`}
              >
                <Text variant="heading" color={size === value ? "brand" : "ink"}>
                  {t("wait.sizeShort", { value: size })}
                </Text>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
      <Stepper
        hideLabel={oneRow}
        label={label}
        min={1}
        max={maxPartySize}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
