import type ko from "../ko/running";
import type { Translation } from "../translation";

export default {
  services: {
    title: "Services",
    help: "Earning, waitlist, ordering, coupons and seating pace",
    stampsHelp: "When off, stamps and points can still be used",
    waitlistHelp: "Guests line up by number during opening hours",
    orderHelp: "Guests order and pay on their phones",
    couponsHelp: "Guests see this store's coupons",
    comingSoon: "Coming soon: the server needs a payment gateway",
  },
  pace: {
    title: "Minutes between seatings",
    hint: "A party's estimate is this times the parties ahead.",
    unit: "min",
    measured: "Measured: {{minutes}} min, over the last {{count}} seatings.",
    measured_one: "Measured: {{minutes}} min, from one seating.",
    unmeasured: "The measured value shows once waiting parties are seated one after another.",
    adopt: "Use {{minutes}} min",
  },
  hours: {
    title: "Opening hours",
    help: "Hours for each day, breaks and dates off",
    rule: "A close before the open is on the next day. Equal times mean 24 hours.",
    days: {
      mon: "Monday",
      tue: "Tuesday",
      wed: "Wednesday",
      thu: "Thursday",
      fri: "Friday",
      sat: "Saturday",
      sun: "Sunday",
    },
    open: "Opens",
    close: "Closes",
    start: "Break starts",
    end: "Break ends",
    addBreak: "Add a break",
    removeBreak: "Remove the break",
    copy: "Copy to every day",
  },
  datesOff: {
    title: "Dates off",
    date: "Date",
    add: "Add",
    remove: "Remove {{day}}",
    hint: "The opening that begins on that date is skipped.",
    past: "That date has passed.",
  },
} satisfies Translation<typeof ko>;
