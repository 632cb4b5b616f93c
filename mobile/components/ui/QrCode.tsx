import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { encode } from "uqr";

import { colors } from "@/constants/colors";
import { useServerInfo } from "@/hooks/api/useServerInfo";

import { Path, Rect, Svg } from "./shapes";
import Text from "./Text";

interface QrCodeProps {
  value: string;
  /** What it opens, for a screen reader. */
  label: string;
  size?: number;
}

export default function QrCode({ value, label, size = 200 }: QrCodeProps) {
  const { t } = useTranslation();
  const needsWifi = useServerInfo()?.linksNeedWifi;
  const { modules, squares } = useMemo(() => {
    const code = encode(value, { ecc: "M", border: 4 });
    const dark = code.data.flatMap((row, y) =>
      row.map((on, x) => (on ? `M${x} ${y}h1v1h-1z` : "")),
    );
    return { modules: code.size, squares: dark.join("") };
  }, [value]);

  return (
    <View className="items-center gap-1">
      <View accessible role="img" aria-label={label}>
        <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
          <Rect width={modules} height={modules} fill={colors.surface} />
          <Path d={squares} fill={colors.ink} />
        </Svg>
      </View>
      {needsWifi && (
        <Text variant="caption" className="text-center">
          {t("common.needsWifi")}
        </Text>
      )}
    </View>
  );
}
