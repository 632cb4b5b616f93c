import type { ReactNode } from "react";
import { View } from "react-native";

import SectionHeader from "./SectionHeader";
import Touchable from "./Touchable";

interface CardProps {
  title?: string;
  /** At the title's right: a badge or a small button. */
  action?: ReactNode;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
  "aria-label"?: string;
  className?: string;
  children?: ReactNode;
}

/** Stacks its children 12 points apart. */
export default function Card({
  title,
  action,
  onPress,
  className = "",
  children,
  ...rest
}: CardProps) {
  const look = `gap-3 rounded-3xl border border-line bg-surface p-4 ${className}`;
  const content = (
    <>
      {title ? <SectionHeader title={title} action={action} /> : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={look} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View className={look} {...rest}>
      {content}
    </View>
  );
}
