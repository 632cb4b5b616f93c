import type ko from "../ko/team";
import type { Translation } from "../translation";

export default {
  title: "Team",
  help: "Add and remove staff",
  members: "People who work here",
  owner: "Owner",
  employee: "Staff",
  me: "{{name}} (you)",
  add: "Add an employee",
  name: "Their name",
  addHelp: "They tap their name on a staff tablet, and the report credits them.",
  addNow: "Add",
  invite: "Invite one with their own phone",
  codeOver: "That code has been used or has expired.",
  inviteHelp:
    "They sign in on their own phone, then enter the code under “Join a store” in Settings.",
  makeCode: "Make an invitation code",
  makeAnother: "Make a new code",
  code: "Invitation code",
  codeLasts: "For one person, until {{time}}",
  joined: "{{name}} has joined.",
  onlyOwner:
    "A store needs an owner. To step down, first hand the store over to someone on the team.",
  actions: {
    promote: "Make a co-owner",
    handOver: "Hand the store over",
    demote: "Change to staff",
    remove: "Remove from the team",
    leave: "Leave the store",
  },
  effects: {
    removeName: "Their name leaves the staff tablets. Their entries stay.",
    promote: "They get the report, adjustments, customer lists and the team.",
    handOver: "They become the owner and you an employee. Only they can change it back.",
    demote: "Earning, the waitlist and orders stay. The owner's screens close.",
    remove:
      "Staff mode ends for them at once, and tablets they locked are signed out. Their entries stay.",
    leave: "Staff mode ends for you. Your own cards stay.",
  },
  join: "Join a store",
  joinHelp: "Enter the invitation code from its owner",
  yourName: "Your name (optional)",
  yourNameHelp: "The owner sees it in the team and the report.",
  joinNow: "Join",
} satisfies Translation<typeof ko>;
