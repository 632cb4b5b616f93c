import type ko from "../ko/promotions";
import type { Translation } from "../translation";

export default {
  title: "Promotions",
  help: "Double on a rainy day or in a slow hour",
  named: "{{title}} ×{{multiplier}}",
  running: "×{{multiplier}} now",
  runningNow: "{{title}}: earn ×{{multiplier}} now",
  manage: "All promotions",
  double: {
    action: "Double today",
    title: "Double every earn today?",
    help: "From now until today's closing, every earn counts twice. You can end it at any time.",
    confirm: "Start doubling",
    name: "Today only",
  },
  end: {
    action: "End the promotion",
    help: "Ending it ends all of its remaining days too. What it has given stays.",
  },
  none: "No promotions",
  noneHelp: "Set the dates, weekdays and hours, and earns are multiplied by themselves.",
  bestOnly: "Where promotions overlap, only the largest applies.",
  now: "Running",
  add: "New promotion",
  edit: "Edit promotion",
  form: {
    name: "Name",
    nameExample: "For example: Rainy day",
    nameHelp: "Customers see it on their card and in the notice.",
    multiplier: "Multiply by",
    example: "{{promoted}} instead of {{plain}}",
    when: "When",
    from: "First day",
    to: "Last day",
    days: "Weekdays",
    everyDay: "Every day",
    someHours: "Only at certain hours",
    start: "From",
    end: "Until",
    hoursHelp: "An end before the start is on the next day.",
  },
} satisfies Translation<typeof ko>;
