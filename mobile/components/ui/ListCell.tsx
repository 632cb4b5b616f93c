import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * Every FlashList's `CellRendererComponent`. A browser reports a row's size a moment late, and
 * FlashList throws if the list has lost that row meanwhile.
 */
export default function ListCell({ onLayout, ...rest }: ViewProps) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => (latest.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => latest.current?.(event)} />;
}
