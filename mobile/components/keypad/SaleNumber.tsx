import PhoneReadout, { type PhoneReadoutProps } from "@/components/pad/PhoneReadout";
import { type Till, useSale } from "@/hooks/keypad/useSale";

interface SaleNumberProps extends Omit<PhoneReadoutProps, "typed"> {
  till: Till;
}

/** A component of its own, so that a digit redraws nothing else. */
export default function SaleNumber({ till, ...readout }: SaleNumberProps) {
  return <PhoneReadout typed={useSale(till, (sale) => sale.phone)} {...readout} />;
}
