import type { ComponentProps } from "react";

import Text from "@/components/ui/Text";

type DisplayTextProps = ComponentProps<typeof Text> & { size: number };

/** Bold text of any size. The screen sets that size, so the device's own text size is left out. */
export default function DisplayText({ size, className = "", ...text }: DisplayTextProps) {
  return (
    <Text
      variant="plain"
      allowFontScaling={false}
      className={`font-bold ${className}`}
      style={{ fontSize: size, lineHeight: size * 1.2, fontVariant: ["tabular-nums"] }}
      {...text}
    />
  );
}
