import type ko from "../ko/store";
import type { Translation } from "../translation";

export default {
  services: "Services",
  region: "Region",
  place: "Location",
  hours: "Opening hours",
  noHours: "This store has not given its hours yet.",
  today: "{{weekday}} · Today",
  hoursToday: "Today: {{hours}}",
  datesOff: "Also closed on {{dates}}",
  rating: "Rated {{rating}} in {{count}} reviews",
  rating_one: "Rated {{rating}} in 1 review",
  editor: {
    details: "Store details",
    detailsHelp: "Name, address, photos and location",
    preview: "See it as a customer",
    category: "Category",
    address: "Address",
    regionHelp: "Such as 서울, 부산 or 경기. It shows in the region filter of Find stores.",
    photos: "Store photos",
    photosHelp: "The first photo is the cover.",
    positionHelp:
      "Without it, your store is off the map and last in “Near me”. Press the button while you are in the store, or type it.",
    useDevice: "Use this device's position",
    abroad: "That is outside Korea. Check that latitude and longitude are not swapped.",
    noFix: "The position could not be read. Allow location, or type it.",
    lat: "Latitude",
    lng: "Longitude",
    example: "e.g. {{value}}",
    qr: "QR code and web page",
    qrHelp: "Print it and put it up in the store",
    qrLabel: "QR code that opens the store's screen",
    qrUse: "Scanning it opens your store's screen, with any coupons that you offer.",
    print: "Open the page to print",
    page: "Your web page",
    pageHelp: "Put this address in a profile or a message.",
    openPage: "Open the web page",
    noQr: "No QR code yet",
    noQrHelp:
      "Only this computer can reach the server, so a code would not open on customers' phones. Open the server to the shop's Wi-Fi.",
  },
} satisfies Translation<typeof ko>;
