import type ko from "../ko/account";
import type { Translation } from "../translation";

export default {
  delete: "Delete account",
  deleteTitle: "Delete your account?",
  deleteHelp: "This can't be undone.",
  confirm: "Delete everything",
  effects: {
    number: "Your mobile number and your notices are erased.",
    cards: "You lose your stamps, points, vouchers and coupons at every store.",
    active: "Waits are cancelled. Orders not yet accepted are refunded.",
    reviews: "Your reviews stay without their photos, tied to nobody.",
  },
  deleted: "Your data is deleted",
  deletedHelp: "If you earn or sign in with this number again, you start afresh.",
  fromLink: "Delete my data",
  fromLinkTitle: "Delete your data?",
  fromLinkNoTexts: "This store sends no codes by text. Ask it for a code for {{phone}}.",
  fromLinkHelp: "To check that it's you, we'll text a code to {{phone}}. This can't be undone.",
} satisfies Translation<typeof ko>;
