import type ko from "../ko/reviews";
import type { Translation } from "../translation";

export default {
  title: "Reviews",
  stars: "{{count}} stars",
  stars_one: "{{count}} star",
  none: "No reviews yet",
  noneHelp: "Write the first one after your visit.",
  write: "Write review",
  notYet: "You can't write a review now",
  mine: "Yours",
  own: "My reviews",
  edited: "{{day}} · edited",
  edit: "Edit review",
  rating: "Rating",
  chooseRating: "Choose a rating.",
  text: "How was it?",
  textHint: "At least {{least}} characters · {{length}}/{{most}}",
  photos: "Photos",
  anonymous: "A review shows neither your name nor your number.",
  post: "Post review",
  delete: "Delete review",
  deleteTitle: "Delete this review?",
  deleteHelp: "Its rating and photos go with it.",
} satisfies Translation<typeof ko>;
