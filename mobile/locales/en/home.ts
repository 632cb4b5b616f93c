import type ko from "../ko/home";
import type { Translation } from "../translation";

export default {
  subtitle: "Earn, wait in line and order",
} satisfies Translation<typeof ko>;
