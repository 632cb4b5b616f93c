import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, colors } from "@/constants/colors";

const variants = {
  hero: "text-6xl font-bold leading-tight",
  figure: "text-4xl font-bold leading-tight",
  title: "text-3xl font-bold",
  heading: "text-2xl font-bold",
  section: "text-xl font-bold",
  large: "text-lg font-bold",
  strong: "text-base font-bold",
  body: "text-base",
  label: "text-sm font-bold",
  caption: "text-sm",
  tag: "text-xs font-bold",
  /** For a size of one's own in `className`, or a span inside another text. */
  plain: "",
};

export type TextVariant = keyof typeof variants;

const defaultColors: Partial<Record<TextVariant, ColorName>> = {
  hero: "brand",
  figure: "brand",
  caption: "muted",
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export default function Text({
  variant = "body",
  color,
  className = "",
  style,
  ...rest
}: TextProps) {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      className={`${variants[variant]} ${className}`}
      style={[{ color: colors[color ?? defaultColors[variant] ?? "ink"] }, style]}
      {...rest}
    />
  );
}
