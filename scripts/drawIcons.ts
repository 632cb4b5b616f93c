// Draws the app's icons and splash mark: `npx tsx scripts/drawIcons.ts`.
import { mkdir } from "node:fs/promises";

import sharp from "sharp";

const green = "#15803d";
const side = 1024;
const middle = side / 2;

/** The print of a rubber stamp: a scalloped seal with a star, a little askew. */
function seal(radius: number): string {
  const at = (turns: number, reach: number) =>
    [Math.sin, (angle: number) => -Math.cos(angle)]
      .map((axis) => (axis(turns * 2 * Math.PI) * reach).toFixed(2))
      .join(" ");
  const scallops = Array.from(
    { length: 14 },
    (_, step) => `A22 22 0 0 1 ${at((step + 1) / 14, 88)}`,
  );
  const star = Array.from({ length: 10 }, (_, step) => at(step / 10, step % 2 ? 20 : 41));
  return `<g transform="translate(${middle} ${middle}) scale(${radius / 100}) rotate(-12)">
    <path d="M${at(0, 88)}${scallops.join("")}" fill="white"/>
    <circle r="67" fill="none" stroke="${green}" stroke-width="5"/>
    <path d="M${star.join("L")}Z" fill="${green}" stroke="${green}" stroke-width="9" stroke-linejoin="round"/>
  </g>`;
}

const ground = (corner: number) =>
  `<rect width="${side}" height="${side}" rx="${corner}" fill="${green}"/>`;

const pictures = {
  icon: ground(0) + seal(370),
  mark: ground(middle) + seal(400),
  // Android crops an adaptive icon to its middle two thirds.
  "icon-foreground": seal(250),
  "icon-background": ground(0),
};

function draw(shapes: string, file: string, pixels = side) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).resize(pixels).png({ palette: true }).toFile(file);
}

await mkdir("mobile/assets", { recursive: true });
for (const [name, shapes] of Object.entries(pictures))
  await draw(shapes, `mobile/assets/${name}.png`);
for (const pixels of [192, 512])
  await draw(pictures.icon, `mobile/public/icon-${pixels}.png`, pixels);
