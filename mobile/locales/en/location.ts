import type ko from "../ko/location";
import type { Translation } from "../translation";

export default {
  turnOn: "Turn on location",
  openSettings: "Open Settings",
  denied: "Location is not allowed. Allow it in Settings.",
  deniedInBrowser: "Location is not allowed. Allow it in your browser's site settings.",
  notHere: "Your position cannot be used at this address on the shop's Wi-Fi.",
  unavailable: "Your position could not be found. Check that location services are on.",
} satisfies Translation<typeof ko>;
