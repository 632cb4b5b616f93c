import { useEffect, useRef } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

/** About a phone's screenful. */
const batchHeight = 780;
const restMs = 250;
const everyThirdFrameMs = 48;
/** FlashList takes the scroll's direction from most of its last five reports. */
const reportsToTurn = 3;

/** FlashList draws 1.4 times this ahead: a batch, and as much again to spare. */
export const batchDrawDistance = (2 * batchHeight) / 1.4;

interface BatchingScrollViewProps extends ScrollViewProps {
  /** For what must follow the scroll closely. */
  onMove?: ScrollViewProps["onScroll"];
}

/**
 * Tells its list of the scroll as it sets off, then once in a screenful, and at rest. In a browser each
 * change of rows costs two renders, a layout and a paint, whether it adds one row or ten.
 */
export default function BatchingScrollView({ onScroll, onMove, ...rest }: BatchingScrollViewProps) {
  const toldAt = useRef(0);
  const run = useRef({ y: 0, direction: 0, reports: 0 });
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(resting.current), []);

  return (
    <ScrollView
      {...rest}
      scrollEventThrottle={everyThirdFrameMs}
      onScroll={(event) => {
        const { y } = event.nativeEvent.contentOffset;
        const last = run.current;
        const direction = Math.sign(y - last.y) || last.direction;
        const reports = direction === last.direction ? last.reports + 1 : 1;
        run.current = { y, direction, reports };
        function tell() {
          toldAt.current = y;
          onScroll?.(event);
        }
        onMove?.(event);
        clearTimeout(resting.current);
        if (reports <= reportsToTurn || Math.abs(y - toldAt.current) >= batchHeight) tell();
        else resting.current = setTimeout(tell, restMs);
      }}
    />
  );
}
