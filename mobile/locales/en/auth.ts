import type ko from "../ko/auth";
import type { Translation } from "../translation";

export default {
  phoneTitle: "What's your mobile number?",
  phoneHelp: "Use the number you give at stores, and your cards will be there.",
  noTexts: "This store sends no codes by text. To see your card, ask the staff for its QR code.",
  sendCode: "Send a code",
  haveCode: "I already have a code",
  codeTitle: "Enter your code",
  codeSentTo: "We sent a text to {{phone}}. The code lasts five minutes.",
  codeFor: "The six-digit code for {{phone}}.",
  code: "Code",
  resend: "Send a new code",
  resendIn: "You can ask again in {{seconds}} s",
} satisfies Translation<typeof ko>;
