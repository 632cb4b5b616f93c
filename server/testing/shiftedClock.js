// Loaded into a server with --import. Its clock is ahead by the days in the file that CLOCK_SHIFT names.
import { readFileSync } from "node:fs";

const RealDate = Date;
const now = () =>
  RealDate.now() + Number(readFileSync(process.env.CLOCK_SHIFT, "utf8")) * 86_400_000;

globalThis.Date = new Proxy(RealDate, {
  construct: (_, values, target) =>
    Reflect.construct(RealDate, values.length > 0 ? values : [now()], target),
});
