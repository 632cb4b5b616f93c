import type { ReactNode } from "react";
import { useStore } from "zustand";

import Touchable from "@/components/ui/Touchable";
import type { EarnDraft } from "@/store/earnDraft";

interface FieldTileProps {
  draft: EarnDraft;
  field: "phone" | "won";
  children: ReactNode;
}

/** One of the two things that the pad can type into. A tap sends the keys to it. */
export default function FieldTile({ draft, field, children }: FieldTileProps) {
  const isActive = useStore(draft.store, (choices) => choices.field === field);
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      onPress={() => draft.store.setState({ field })}
      className={`justify-center rounded-2xl border-2 px-3 py-1 ${isActive ? "border-brand-bright bg-brand-soft" : "border-fill"}`}
    >
      {children}
    </Touchable>
  );
}
