import type ko from "../ko/demo";
import type { Translation } from "../translation";

export default {
  title: "Try the demo",
  ways: {
    customer: { title: "As a customer", subtitle: "With stamps and points already saved" },
    staff: { title: "As staff", subtitle: "At a café that gives stamps" },
    owner: { title: "As an owner", subtitle: "Of a grill with points and a waitlist" },
    editor: { title: "As an editor", subtitle: "Write and publish picks" },
  },
  phone: "Test phone",
  phoneHelp: "Every message the server sends arrives here",
  noMessages: "No messages yet",
  noMessagesHelp: "Earn a stamp or join a waitlist, and it shows here at once.",
  openLink: "Open the link",
} satisfies Translation<typeof ko>;
