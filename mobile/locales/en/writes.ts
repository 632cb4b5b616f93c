import type ko from "../ko/writes";
import type { Translation } from "../translation";

export default {
  title: "Needs your attention",
  unsettled:
    "{{label}}: waiting for an answer. It will go through once, when you reconnect. {{reason}}",
  unknown: "{{label}}: it may not have gone through. {{reason}}",
  settled: "{{label}}: done.",
  refused: "{{label}}: not done. {{reason}}",
  correction: "Your correction to {{label}}",
  topics: {
    account: "Your account",
    asks: "Counter tablet",
    cards: "Card",
    cart: "Picks",
    coupons: "Coupon",
    devices: "Devices",
    editorPicks: "Editor pick",
    imports: "Import",
    line: "Waitlist",
    menu: "Menu",
    notices: "Notices",
    orders: "Order",
    posts: "Post",
    reviews: "Review",
    rule: "Earning rule",
    store: "Store details",
    team: "Team",
    other: "Request",
  },
} satisfies Translation<typeof ko>;
