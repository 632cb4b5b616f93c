import type ko from "../ko/locked";
import type { Translation } from "../translation";

export default {
  lockTitle: "Lock to face customers",
  lockHelp: "While locked, it shows no other screen and nobody's details. Leaving takes the PIN.",
  newPin: "Choose a four-digit PIN",
  pinAgain: "Enter it once more",
  pinsDiffer: "The two PINs differ. Start again.",
  awaitsAnswer: "An entry is still waiting for its answer. Try again once it has one.",
  unlock: "Unlock",
  enterPin: "Enter the staff PIN",
  forgotPin: "I forgot the PIN",
  signOutTitle: "Sign this device out?",
  signOutHelp: "Staff can then sign in with their number and lock it with a new PIN.",
  signOut: "Sign out",
  welcome: "Earn with just your mobile number",
  welcomeHelp: "Staff start it, then you type your number.",
  start: "Staff: start an earn",
  staffStep: "For staff",
  staffHelp: "The PIN lets one customer earn this amount, once.",
  next: "Next",
  changeAmount: "Change the amount",
  yourNumber: "Enter your mobile number",
  agree: "Agree and earn",
  decline: "No, thanks",
  done: "Done",
} satisfies Translation<typeof ko>;
