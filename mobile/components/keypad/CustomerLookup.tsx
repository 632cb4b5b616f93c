import { memo, useDeferredValue, useLayoutEffect } from "react";

import {
  type Preview,
  useCustomerLookup,
  useSearchedDigits,
} from "@/hooks/keypad/useCustomerLookup";
import { useSale } from "@/hooks/keypad/useSale";

import CustomerCard, { type CustomerViewProps } from "./CustomerCard";

/** A reply is drawn in the background, so that the next digit does not wait for it. */
function DeferredCard({ latest, ...view }: CustomerViewProps & { latest: Preview }) {
  const shown = useDeferredValue(latest);
  const { preview } = view.till;
  useLayoutEffect(() => preview.setState(shown, true), [preview, shown]);
  return <CustomerCard lookup={shown.lookup} {...view} />;
}

/** Looks up whom the sale names. It is apart from the keys, so that a reply redraws only the card. */
export default memo(function CustomerLookup(view: CustomerViewProps) {
  const digits = useSearchedDigits(view.till);
  const chosenId = useSale(view.till, (sale) => sale.chosenId);
  const lookup = useCustomerLookup(digits, chosenId);
  return <DeferredCard latest={{ digits, chosenId, lookup }} {...view} />;
});
