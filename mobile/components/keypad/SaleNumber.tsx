import { useStore } from "zustand";

import PhoneReadout, { type PhoneReadoutProps } from "@/components/pad/PhoneReadout";
import { type Till, useSale } from "@/hooks/keypad/useSale";

interface SaleNumberProps extends Omit<PhoneReadoutProps, "typed" | "standIn"> {
  till: Till;
}

/** A component of its own, so that a digit redraws nothing else. */
export default function SaleNumber({ till, ...readout }: SaleNumberProps) {
  const standIn = useStore(till.preview, ({ lookup }) =>
    lookup.state === "found" && "customerId" in lookup.who
      ? lookup.customer.maskedPhone
      : undefined,
  );
  const isChosen = useSale(till, (sale) => sale.chosenId !== null);
  return (
    <PhoneReadout
      standIn={isChosen ? standIn : undefined}
      typed={useSale(till, (sale) => sale.phone)}
      {...readout}
    />
  );
}
