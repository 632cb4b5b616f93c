import { useStore } from "zustand";

import type { DigitEntry } from "@/store/digitEntry";

import PhoneReadout, { type PhoneReadoutProps } from "./PhoneReadout";

interface PhoneDigitsProps extends Omit<PhoneReadoutProps, "typed"> {
  entry: DigitEntry;
}

export default function PhoneDigits({ entry, ...readout }: PhoneDigitsProps) {
  return <PhoneReadout typed={useStore(entry.store)} {...readout} />;
}
