import type ko from "../ko/staff";
import type { Translation } from "../translation";

export default {
  mode: "Staff mode",
  modeHelp: "Run earning, the waitlist and orders",
  leave: "Leave staff mode",
  sections: {
    earn: "Earn",
    waitlist: "Waitlist",
    orders: "Orders",
    customers: "Customers",
    store: "Store",
  },
  groups: {
    rewards: "Rewards",
    running: "Day to day",
    page: "Store page",
    data: "Customer data",
    safety: "Upkeep",
  },
} satisfies Translation<typeof ko>;
