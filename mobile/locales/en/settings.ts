import type ko from "../ko/settings";
import type { Translation } from "../translation";

export default {
  title: "Settings",
  channels: "Notices",
  channelsHelp: "Each goes by the first of these that is on. Your inbox always keeps it.",
  channelsOff: "With all of these off, we can't reach you when your table is ready.",
  language: "Language",
  followDevice: "Device",
  permissions: "Permissions",
  permissionsHelp: "All are optional, and are asked for only when needed.",
  permissionsInBrowser: "This is optional. Change it in the site settings in the address bar.",
  permission: {
    location: { title: "Location", subtitle: "Nearby stores and coupons" },
    camera: { title: "Camera", subtitle: "Taking review and store photos" },
    photos: { title: "Photos", subtitle: "Choosing review and store photos" },
  },
  permissionState: { granted: "Allowed", denied: "Off", undetermined: "Not asked" },
  account: "Account",
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutHelp:
    "Only this device's copy is erased. Your cards will be there when you sign in again.",
  signOutUnsettled:
    "A request is still waiting for its answer. If you sign out now, it may not go through.",
} satisfies Translation<typeof ko>;
