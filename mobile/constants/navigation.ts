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

/** Whether a store's tablet is left on this screen for hours. None of them holds a form. */
export function isDutyPath(path: string): boolean {
  return /^\/(staff(\/(waitlist|display|orders|kitchen))?|locked(\/.*)?)$/.test(path);
}
