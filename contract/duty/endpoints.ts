import { z } from "zod";

import { endpoint } from "../http/endpoint";
import { id, storeParams } from "../http/fields";

export const getArrivals = endpoint({
  method: "GET",
  path: "/stores/:storeId/arrivals",
  summary:
    "The parties in line and the paid orders that nobody has accepted, for counts and sounds",
  access: ["staff"],
  reads: ["line", "orders"],
  params: storeParams,
  reply: z.object({ waitlist: z.array(id), orders: z.array(id) }),
});
