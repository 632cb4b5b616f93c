import type { Position } from "@store-stamp/contract/stores/store";

export interface Pin extends Position {
  id: string;
  name: string;
}

export interface MapProps {
  pins: Pin[];
  /** The device's own position. */
  here?: Position | null;
  selectedIds?: string[];
  /** Without it the map is only a picture. */
  onSelect?: (ids: string[]) => void;
}

export interface Size {
  width: number;
  height: number;
}

/** What a map shows: its centre, and how many points a degree of latitude takes. */
export interface MapView extends Position, Size {
  scale: number;
}

/** How much shorter a degree of longitude is than one of latitude, in the middle of Korea. */
export const longitudeRatio = Math.cos((36 * Math.PI) / 180);
export const metersPerDegree = 111_195;

const pinSize = 44;
const allOfKorea = [
  { lat: 33.1, lng: 124.6 },
  { lat: 38.6, lng: 131.9 },
];

export function pinsOf(
  stores: { id: string; name: string; lat: number | null; lng: number | null }[],
) {
  return stores.flatMap(({ id, name, lat, lng }): Pin[] =>
    lat === null || lng === null ? [] : [{ id, name, lat, lng }],
  );
}

/** The box around these places, at least `leastDegrees` each way. */
export function boundsOf(places: Position[], leastDegrees: number) {
  const extent = (axis: keyof Position) => {
    const values = (places.length > 0 ? places : allOfKorea).map((place) => place[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, Math.max(most - least, leastDegrees)] as const;
  };
  const [[lat, latSpan], [lng, lngSpan]] = [extent("lat"), extent("lng")];
  return { lat, lng, latSpan, lngSpan };
}

export function viewFitting(places: Position[], size: Size, leastDegrees: number): MapView {
  const { lat, lng, latSpan, lngSpan } = boundsOf(places, leastDegrees);
  const room = (side: number) => Math.max(side - 3 * pinSize, pinSize);
  const scale = Math.min(
    room(size.height) / latSpan,
    room(size.width) / (lngSpan * longitudeRatio),
  );
  return { ...size, lat, lng, scale };
}

export function pointIn(view: MapView, { lat, lng }: Position) {
  return {
    x: view.width / 2 + (lng - view.lng) * longitudeRatio * view.scale,
    y: view.height / 2 - (lat - view.lat) * view.scale,
  };
}

/** The pins in view, with those that would cover each other gathered into one. */
export function gatherPins(view: MapView, pins: Pin[]) {
  const groups: { x: number; y: number; pins: [Pin, ...Pin[]] }[] = [];
  for (const pin of pins) {
    const { x, y } = pointIn(view, pin);
    if (x < 0 || y < 0 || x > view.width || y > view.height) continue;
    const near = groups.find(
      (group) => Math.max(Math.abs(group.x - x), Math.abs(group.y - y)) < pinSize,
    );
    if (near) near.pins.push(pin);
    else groups.push({ x, y, pins: [pin] });
  }
  return groups;
}
