import type ko from "../ko/setup";
import type { Translation } from "../translation";

export default {
  title: "Create your store",
  subtitle: "A few things to settle, and you can open.",
  store: "Store",
  name: "Store name",
  category: "Category (optional)",
  categoryExample: "For example: Café",
  owner: "Owner's number",
  ownerHelp: "This number is your account.",
  phoneAgain: "Mobile number again",
  wants: "What will you use?",
  offers: {
    stamps: "Stamps or points, by phone number",
    waitlist: "Guests join a line, and pick from the menu meanwhile",
  },
  wantsOne: "Choose at least one.",
  rule: "Loyalty rule",
  ruleHelp: "You can change it at any time.",
  create: "Create the store",
  used: "This link has been used",
  usedHelp: "The store is set up. From Home, open staff mode or sign in.",
  noToken: "This needs the set-up link",
  noTokenHelp: "Open the whole link that the server printed when it started.",
} satisfies Translation<typeof ko>;
