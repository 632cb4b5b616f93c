import type ko from "../ko/cards";
import type { Translation } from "../translation";

export default {
  grid: "{{filled}} of {{goal}} stamps",
} satisfies Translation<typeof ko>;
