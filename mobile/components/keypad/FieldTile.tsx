import type { ReactNode } from "react";

import Touchable from "@/components/ui/Touchable";
import { type Till, useSale } from "@/hooks/keypad/useSale";

interface FieldTileProps {
  till: Till;
  step: "number" | "amount";
  children: ReactNode;
}

/** One of the two things that the pad can type into. A tap sends the keys to it. */
export default function FieldTile({ till, step, children }: FieldTileProps) {
  const isActive = useSale(till, (sale) => sale.step.name === step);
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      onPress={() => till.dispatch({ type: "goTo", step: { name: step } })}
      className={`justify-center rounded-2xl border-2 px-3 py-1 ${isActive ? "border-brand-bright bg-brand-soft" : "border-fill"}`}
    >
      {children}
    </Touchable>
  );
}
