import type ko from "../ko/setup";
import type { Translation } from "../translation";

export default {
  title: "Create your store",
  subtitle: "Three things to settle, and you can start stamping.",
  store: "Store",
  name: "Store name",
  category: "Category (optional)",
  categoryExample: "For example: Café",
  owner: "Owner's number",
  ownerHelp: "You will sign in with this number.",
  phoneAgain: "Mobile number again",
  rule: "Loyalty rule",
  ruleHelp: "You can change it at any time.",
  create: "Create the store",
  noToken: "This needs the set-up link",
  noTokenHelp: "Open the whole link that the server printed when it started.",
} satisfies Translation<typeof ko>;
