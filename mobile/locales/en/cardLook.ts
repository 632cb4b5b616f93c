import type ko from "../ko/cardLook";
import type { Translation } from "../translation";

export default {
  title: "Card look",
  help: "The colour and the stamp of customers' cards",
  color: "Colour",
  icon: "Stamp",
  colors: {
    green: "Green",
    blue: "Blue",
    purple: "Purple",
    rose: "Rose",
    orange: "Orange",
    brown: "Brown",
    black: "Black",
  },
  icons: {
    byCategory: "By category",
    cafe: "Coffee",
    restaurant: "Meal",
    pizza: "Pizza",
    beer: "Beer",
    wine: "Wine",
    "ice-cream": "Dessert",
    heart: "Heart",
    star: "Star",
    flower: "Flower",
    leaf: "Leaf",
    paw: "Paw",
  },
} satisfies Translation<typeof ko>;
