import { gatherPins, pinsOf, viewFitting } from "./mapView";

const size = { width: 320, height: 400 };
const pins = pinsOf([
  { id: "cafe", name: "카페", lat: 37.5623, lng: 126.9245 },
  { id: "grill", name: "고깃집", lat: 37.5568, lng: 126.9219 },
  { id: "bakery", name: "제과", lat: 33.5102, lng: 126.5219 },
  { id: "truck", name: "트럭", lat: null, lng: null },
]);
const groupsAround = (shown) =>
  gatherPins(viewFitting(shown, size, 0.002), pins).map((group) => group.pins.map(({ id }) => id));

test("neighbours share a pin on the whole map, and part when it zooms to them", () => {
  expect(groupsAround(pins)).toEqual([["cafe", "grill"], ["bakery"]]);
  expect(groupsAround(pins.slice(0, 2))).toEqual([["cafe"], ["grill"]]);
});

test("north is up and east is right", () => {
  const [seoul, jeju] = gatherPins(viewFitting([], size, 0.002), pins);
  expect(seoul.y).toBeLessThan(jeju.y);
  expect(seoul.x).toBeGreaterThan(jeju.x);
});
