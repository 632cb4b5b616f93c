import type ko from "../ko/notices";
import type { Translation } from "../translation";

export default {
  title: "Notices",
  withUnread: "Notices, {{count}} unread",
  new: "New",
  empty: "No notices yet",
  emptyHelp: "News of your cards, waits and orders collects here.",
  kinds: { earn: "Cards", wait: "Waitlist", order: "Order" },
  channels: { push: "App push", messenger: "Messenger", sms: "Text message" },
} satisfies Translation<typeof ko>;
