import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { noteOtherKey, takeTap } from "@/services/tapGuard";
import type { DigitTarget, PadKey } from "@/store/digitEntry";

import DigitKey from "./DigitKey";
import HardwareKeys from "./HardwareKeys";

const digitRows: PadKey[][] = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

interface KeysProps {
  entry: DigitTarget;
  /** For won: a 000 key in place of Clear. */
  thousands?: boolean;
  /** A tablet's larger digits and gaps. */
  large?: boolean;
  /** Clear still works, so that nobody has to leave a number on view. */
  disabled?: boolean;
}

const Keys = memo(function Keys({ entry, thousands, large, disabled }: KeysProps) {
  const rows: PadKey[][] = [...digitRows, [thousands ? "000" : "clear", "0", "erase"]];
  return rows.map((row, index) => (
    <View key={index} className={`grow flex-row ${large ? "gap-3" : "gap-1.5"}`}>
      {row.map((key) => (
        <DigitKey
          key={key}
          value={key}
          entry={entry}
          large={large}
          disabled={disabled && key !== "clear"}
        />
      ))}
    </View>
  ));
});

interface DigitPadProps extends KeysProps {
  /** Enter, on a hardware keyboard. */
  onSubmit?: () => void;
  className?: string;
}

/** Twelve keys that grow into the room they are given. A hardware keyboard and paste work too. */
export default function DigitPad({ onSubmit, className = "", ...keys }: DigitPadProps) {
  const { t } = useTranslation();
  const press = (key: PadKey) => {
    noteOtherKey();
    keys.entry.press(key);
  };
  const paste = (text: string) => {
    noteOtherKey();
    keys.entry.paste(text);
  };
  const submit = () => takeTap("enter") && onSubmit?.();
  return (
    <View
      role="group"
      aria-label={t("pad.label")}
      className={`grow ${keys.large ? "gap-3" : "gap-1.5"} ${className}`}
    >
      <Keys {...keys} />
      {!keys.disabled && <HardwareKeys entry={{ press, paste }} onSubmit={submit} />}
    </View>
  );
}
