import type ko from "../ko/ruleEditor";
import type { Translation } from "../translation";

export default {
  title: "Loyalty rule",
  example: "For example",
  noExample: "Fill in the rule to see an example.",
  pointExample: "{{won}} earns {{points}}",
  neverExpires: "Never expires",
  expires: "Valid for {{count}} days after the earn",
  expires_one: "Valid for 1 day after the earn",
  smallerAt: "{{reward}} at {{count}}",
  smaller: {
    title: "Smaller rewards",
    help: "Something on the way to the goal. Taking one spends its stamps.",
    one: "Smaller reward {{place}}",
    stamps: "Stamps",
    reward: "For",
    example: "A cookie",
    add: "Add a smaller reward",
    remove: "Remove smaller reward {{place}}",
  },
  convert: {
    title: "Change stamps to points",
    found: "Stamps beyond whole rewards: {{stamps}}, on {{cards}}.",
    value: "Points for a stamp",
    valueHelp: "Usually the reward's price divided by its stamps. A point is worth one won.",
    needed: "Say how many points each of these stamps is worth.",
  },
  existingCards: "Existing cards",
  cards: "{{amount}} cards",
  cards_one: "1 card",
  count: {
    kept: "{{cards}} will keep {{reward}} at {{stamps}}.",
    converted:
      "{{cards}} will get {{points}} in all, for stamps: {{stamps}}. No notice is sent, and each history shows it.",
    leftPoints: "{{cards}} will have {{points}} in all left to spend.",
    gaining: "{{cards}} will have something more to redeem as soon as you save.",
    noneGaining: "No card gains a reward at once.",
  },
  effect: {
    goalRaised:
      "A reward that was reached or begun keeps its goal. Those begun from now on take {{goal}}.",
    goalLowered:
      "The goal of {{goal}} applies to every card at once. A card that earns under it keeps it if the goal rises again.",
    reward: "A card that holds stamps may choose the old reward or the new one.",
    smaller: "Smaller rewards change on every card at once.",
    rate: "The new rate applies from the next earn. Points already earned stay as they are.",
    minimum: "The new minimum applies to every card at once.",
    expiry: "The new expiry is for points earned from now on. Earlier points keep their dates.",
    toPoints: "Customers earn points from now on. Whole rewards in stamps can still be redeemed.",
    toStamps:
      "Customers earn stamps from now on. Their points can be spent down to the last, with no minimum.",
  },
  overtaken: "The rule was changed meanwhile. It is now: {{rule}}",
  history: {
    title: "History",
    converted: "Stamps changed to {{points}} each",
    undone: "Undone",
    undoneBy: "Undone: {{by}}",
  },
  undo: {
    action: "Undo",
    offer: "For a day you can undo this from the history.",
    title: "Go back to the rule before?",
    help: {
      stamp: "Cards that earned meanwhile go back too. What was redeemed stays.",
      point: "Points that were earned or spent meanwhile stay as they are.",
    },
    conversion: "Stamps that were changed to points come back, as far as those points are unspent.",
    confirm: "Undo the change",
    done: "The rule before is back.",
  },
  confirmTitle: "Change the rule?",
  confirm: "Change it",
  saved: "Saved. The next earn follows the new rule.",
} satisfies Translation<typeof ko>;
