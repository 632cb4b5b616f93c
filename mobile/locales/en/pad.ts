import type ko from "../ko/pad";
import type { Translation } from "../translation";

export default {
  label: "Number pad",
  clear: "Clear",
  erase: "Erase one digit",
  phone: {
    paste: "What you pasted is not a mobile number.",
    tooLong: "Too many digits. Clear and type it again.",
  },
  won: { paste: "What you pasted is not an amount.", tooLong: "The limit is {{most}}." },
  pinProgress: "{{typed}} of {{total}} PIN digits entered",
  privacy: "How we use your number",
} satisfies Translation<typeof ko>;
