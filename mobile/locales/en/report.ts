import type ko from "../ko/report";
import type { Translation } from "../translation";

export default {
  title: "Report",
  help: "Earned and redeemed, by day and by staff",
  period: "Period",
  today: "Today",
  lastDays: "{{count}} days",
  cardType: "Type of card",
  types: { stamp: "Stamps", point: "Points" },
  figures: {
    earned: "Earned",
    redeemed: "Redeemed",
    expired: "Expired",
    adjusted: "Adjusted",
    outstanding: "Held",
    newCustomers: "New customers",
    returningCustomers: "Returning",
  },
  people: "{{amount}}",
  outstandingNow: "{{type}} that customers hold now",
  netted: "An undone entry is taken off the day on which it was made. Adjusted includes imports.",
  chart: "Earned and redeemed",
  chartSummary:
    "Chart by day. Earned {{earned}}, redeemed {{redeemed}}. The most was earned on {{day}}: {{most}}. The list by day has every figure.",
  quiet: "Nothing was earned or redeemed in this period.",
  byDay: "By day",
  weekdays: "Sun,Mon,Tue,Wed,Thu,Fri,Sat",
  visitors: "{{fresh}} new · {{back}} returning",
  byStaff: "By staff member",
  noStaff: "Staff appear here once they give an earn.",
  withoutStaff: "By customers, or automatic",
  marked: "Earns to check",
  markedHelp:
    "A second earn for one number within {{minutes}} minutes, or an earn on the employee's own number.",
  noneMarked: "There is nothing to check in this period.",
  repeat: "Repeat",
  ownNumber: "Own number",
} satisfies Translation<typeof ko>;
