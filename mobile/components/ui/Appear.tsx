import Animated, { FadeInUp, ZoomIn } from "react-native-reanimated";

import { appearMs, type AppearProps, staggerMs } from "@/constants/motion";

/** Animates its children in once. Reanimated skips this under reduced motion. */
export default function Appear({ order = 0, motion = "fade", children }: AppearProps) {
  const entering = motion === "fade" ? FadeInUp.duration(appearMs) : ZoomIn.springify(appearMs);
  return <Animated.View entering={entering.delay(order * staggerMs)}>{children}</Animated.View>;
}
