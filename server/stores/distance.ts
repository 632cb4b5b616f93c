import type { Position } from "@store-stamp/contract/stores/store";
import { type SQL, sql } from "drizzle-orm";

// These expressions read the columns `lat` and `lng` of whichever `stores` is in the query.

const earthRadiusMeters = 6_371_009;
const earthDiameter = sql.raw(String(2 * earthRadiusMeters));

/**
 * A stereographic map centred on Korea, in metres. It stretches nothing there by more than 0.2%,
 * and nothing anywhere more one way than another, so PostgreSQL's own index on points can find
 * the nearest without an extension.
 */
function onMap(lat: SQL, lng: SQL): SQL {
  const east = sql`cosd(${lat}) * sind(${lng} - 128)`;
  const toward = sql`cosd(${lat}) * cosd(${lng} - 128)`;
  // The extra billionth keeps the far side of the earth from dividing by zero.
  const scale = sql`${earthDiameter} / (1.000000001 + sind(36) * sind(${lat}) + cosd(36) * ${toward})`;
  return sql`point(${scale} * ${east}, ${scale} * (cosd(36) * sind(${lat}) - sind(36) * ${toward}))`;
}

/** What the index holds. Null for a store without a position. */
export const storePoint = onMap(sql`lat`, sql`lng`);

function pointOf({ lat, lng }: Position): SQL {
  return onMap(sql`${lat}::float8`, sql`${lng}::float8`);
}

/** Ordering by this alone reads the index nearest first. */
export function nearness(origin: Position): SQL<number> {
  return sql`(${storePoint} <-> ${pointOf(origin)})`;
}

/** A store's distance over the earth, in whole metres. Null for a store without a position. */
export function metersFrom({ lat, lng }: Position): SQL<number> {
  const haversine = sql`sind((lat - ${lat}) / 2) ^ 2 + cosd(lat) * cosd(${lat}) * sind((lng - ${lng}) / 2) ^ 2`;
  // Rounding could otherwise take the far side of the earth past 1.
  return sql`round(${earthDiameter} * asin(sqrt((${haversine}) / 1.000000000001)))::int`;
}

/** The condition that a store is within so many metres, served by the index. */
export function isWithin(origin: Position, meters: number): SQL {
  // Measured on the map, with room to spare, since its scale differs from place to place.
  const degrees = ((1.1 * meters + 1) / earthRadiusMeters) * (180 / Math.PI);
  const reach = sql`${pointOf(origin)} <-> ${pointOf({ ...origin, lat: origin.lat + degrees })}`;
  return sql`(${storePoint} <@ circle(${pointOf(origin)}, ${reach}) and ${metersFrom(origin)} <= ${meters})`;
}
