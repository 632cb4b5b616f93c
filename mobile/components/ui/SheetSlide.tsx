import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";

import SheetHandle from "./SheetHandle";

export { GestureHandlerRootView as SlideArea } from "react-native-gesture-handler";

export interface SheetSlideProps {
  onClose: () => void;
  children: ReactNode;
}

/** Slides its children up inside a `SlideArea`, under a handle that drags them away again. */
export default function SheetSlide({ onClose, children }: SheetSlideProps) {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableContentPanningGesture={false}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      onClose={onClose}
    >
      <BottomSheetView>{children}</BottomSheetView>
    </BottomSheet>
  );
}
