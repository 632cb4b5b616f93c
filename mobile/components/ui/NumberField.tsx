import { useState } from "react";

import { parseTypedNumber, spellNumber } from "@/utils/typedNumber";

import TextField, { type TextFieldProps } from "./TextField";

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  "value" | "onChange" | "onChangeText"
> {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
  /** What an empty field means. By default NaN, which the schema then asks to have filled in. */
  emptyValue?: number | null;
  decimal?: boolean;
  /** Offers a minus key, which a phone's number pad lacks. */
  signed?: boolean;
}

export default function NumberField({
  value,
  onChange,
  emptyValue = NaN,
  decimal,
  signed,
  onBlur,
  ...field
}: NumberFieldProps) {
  const [typed, setTyped] = useState<string | null>(null);
  const read = (text: string) => {
    if (text.trim() === "") return emptyValue;
    // While a whole number is edited, its commas are wherever the last key left them.
    return parseTypedNumber(decimal ? text : text.replace(/,/g, ""));
  };
  return (
    <TextField
      inputMode={signed ? "text" : decimal ? "decimal" : "numeric"}
      value={typed !== null && Object.is(read(typed), value) ? typed : spellNumber(value)}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      onBlur={() => {
        if (Number.isFinite(value)) setTyped(null);
        onBlur?.();
      }}
      {...field}
    />
  );
}
