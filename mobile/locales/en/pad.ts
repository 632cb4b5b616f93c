import type ko from "../ko/pad";
import type { Translation } from "../translation";

export default {
  label: "Number pad",
  clear: "Clear",
  erase: "Erase one digit",
  notAPhone: "What you pasted is not a mobile number.",
  notAnAmount: "What you pasted is not an amount.",
  pinProgress: "{{typed}} of {{total}} PIN digits entered",
  privacy: "How we use your number",
} satisfies Translation<typeof ko>;
