import { AccessibilityInfo } from "react-native";

/** Has the screen reader say something that changed without a touch. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
