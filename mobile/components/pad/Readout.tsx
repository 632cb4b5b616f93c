import { View } from "react-native";

import Text from "@/components/ui/Text";

const sizes = { small: "text-2xl", regular: "text-3xl", large: "text-5xl" };

export interface ReadoutLook {
  size?: keyof typeof sizes;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
}

interface ReadoutProps extends ReadoutLook {
  label: string;
  typed: string;
  /** Drawn faintly after it: the places still to fill. */
  rest?: string;
  /** Takes the label's place, so that the keys below do not move. */
  problem?: string;
}

/** What a `DigitPad` has typed, under its label. */
export default function Readout({
  label,
  typed,
  rest,
  problem,
  size = "regular",
  hideLabel,
}: ReadoutProps) {
  return (
    <View role="group" aria-label={label}>
      {problem ? (
        <Text variant="caption" color="danger" role="alert">
          {problem}
        </Text>
      ) : (
        !hideLabel && (
          <Text variant="caption" aria-hidden>
            {label}
          </Text>
        )
      )}
      <Text
        variant="plain"
        aria-live="polite"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={`font-bold leading-tight tracking-wide ${sizes[size]}`}
        style={{ fontVariant: ["tabular-nums"] }}
      >
        {typed}
        <Text variant="plain" color="faint" aria-hidden className="font-normal">
          {rest}
        </Text>
      </Text>
    </View>
  );
}
