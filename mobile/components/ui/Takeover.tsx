import type { ReactNode } from "react";
import { Modal } from "react-native";

import { useFocusReturn } from "@/hooks/ui/useFocusReturn";

import TapShield from "./TapShield";

export interface TakeoverProps {
  label: string;
  /** Escape, or Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole app, and any sheet that is open. */
export default function Takeover({ label, onClose, children }: TakeoverProps) {
  useFocusReturn();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <TapShield />
    </Modal>
  );
}
