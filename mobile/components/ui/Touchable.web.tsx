import type { TouchableProps } from "./Touchable";

/** The browser's own button. A `Pressable` would render again at every hover, focus and press. */
export default function Touchable({ className = "", onPress, ...rest }: TouchableProps) {
  return (
    <button
      type="button"
      onClick={() => onPress()}
      className={`touchable min-h-11 min-w-11 enabled:active:opacity-70 ${className}`}
      {...rest}
    />
  );
}
