import type ko from "../ko/duty";
import type { Translation } from "../translation";

export default {
  soundOn: "Sound on",
  count: { waitlist: "{{count}} waiting", orders: "{{count}} new" },
} satisfies Translation<typeof ko>;
