import { router } from "expo-router";

/** No screen of the deleted account stays behind the confirmation. */
export function leaveAfterDeletion(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/deleted");
}
