import type ko from "../ko/staff";
import type { Translation } from "../translation";

export default {
  mode: "Staff mode",
  modeHelp: "Run earning, the waitlist and orders",
  leave: "Back to the customer side",
  sections: {
    earn: "Earn",
    waitlist: "Waitlist",
    orders: "Orders",
    customers: "Customers",
    store: "Store",
  },
} satisfies Translation<typeof ko>;
