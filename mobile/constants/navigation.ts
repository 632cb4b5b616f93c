import { colors } from "./colors";

/** Every screen draws its own header. */
export const stackOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.ground },
};

/** Whether a route of the root stack faces customers. */
export function isLockedRoute(routeName: string): boolean {
  return routeName.split("/")[0] === "locked";
}
