import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform } from "react-native";

const appearMs = 450;
const staggerMs = 80;

const motions = {
  fade: (progress: Animated.Value) => [
    { translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [-12, 0] }) },
  ],
  land: (progress: Animated.Value) => [
    { scale: progress.interpolate({ inputRange: [0, 0.6, 1], outputRange: [1.8, 0.9, 1] }) },
  ],
};

interface AppearProps {
  /** Its place among those that appear together. */
  order?: number;
  /** `fade` comes in downward, as sections do. `land` drops into place, as a stamp does. */
  motion?: keyof typeof motions;
  children: ReactNode;
}

/** Animates its children in once, unless the device asks for reduced motion. */
export default function Appear({ order = 0, motion = "fade", children }: AppearProps) {
  const [{ progress, delay, style }] = useState(() => {
    const progress = new Animated.Value(0);
    const style = { opacity: progress, transform: motions[motion](progress) };
    return { progress, delay: order * staggerMs, style };
  });
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) return progress.setValue(1);
      Animated.timing(progress, {
        ...{ toValue: 1, duration: appearMs, delay, easing: Easing.out(Easing.quad) },
        useNativeDriver: Platform.OS !== "web",
      }).start();
    });
  }, [progress, delay]);
  return <Animated.View style={style}>{children}</Animated.View>;
}
