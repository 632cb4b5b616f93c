import type ko from "../ko/directory";
import type { Translation } from "../translation";

export default {
  search: "Name, category or address",
  scope: "Where to look",
  near: "Near me",
  nationwide: "Nationwide",
  filters: "Filters",
  anyRegion: "All",
  reset: "Reset",
  showStores: "Show stores",
  showMap: "Map",
  showList: "List",
  locationOff: "Showing stores nationwide.",
  noStores: "No stores yet",
  noMatch: "No store matches",
  noMatchHelp: "Try other words or fewer filters.",
  tryNationwide: "Look nationwide",
  clear: "Clear the search",
  map: {
    here: "Your position",
    group: "{{name}} and {{count}} more",
    shown: "{{count}} stores are on the map.",
    shown_one: "1 store is on the map.",
    showAll: "Show the whole map",
    credit: "Map: Natural Earth",
  },
} satisfies Translation<typeof ko>;
