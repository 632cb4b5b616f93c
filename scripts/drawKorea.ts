// Writes the outline map's coast into mobile/assets: `npx tsx scripts/drawKorea.ts`.
import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";

import { feature } from "topojson-client";
import type { MultiPolygon } from "topojson-specification";

const southKorea = "410";
const unitsPerDegree = 1_000;

// The coarser maps leave out Dokdo.
const atlasFile = createRequire(import.meta.url).resolve("world-atlas/countries-10m.json");
const atlas = JSON.parse(await readFile(atlasFile, "utf8"));
const country: MultiPolygon = atlas.objects.countries.geometries.find(
  ({ id }: MultiPolygon) => id === southKorea,
);
const { coordinates } = feature(atlas, country).geometry;

/** Each point after the first is a step from the one before, which keeps the numbers short. */
function ringPath(ring: number[][]): string {
  const points = ring.map((point) => point.map((degrees) => Math.round(degrees * unitsPerDegree)));
  const steps = points.map((point, index) =>
    point.map((units, axis) => units - (points[index - 1]?.[axis] ?? 0)).join(" "),
  );
  return `M${steps[0]}l${steps.slice(1).join(" ")}z`;
}

const outline = {
  source: "Natural Earth 4.1.0 (public domain), from world-atlas (ISC, © Michael Bostock)",
  unitsPerDegree,
  path: coordinates.flat().map(ringPath).join(""),
};
await writeFile("mobile/assets/korea.json", `${JSON.stringify(outline, null, 2)}\n`);
