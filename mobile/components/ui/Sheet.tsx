import SheetPanel, { type SheetPanelProps } from "./SheetPanel";

export interface SheetProps extends SheetPanelProps {
  open: boolean;
}

/** A bottom sheet. Its children are mounted only while it is open. */
export default function Sheet({ open, ...panel }: SheetProps) {
  return open ? <SheetPanel {...panel} /> : null;
}
