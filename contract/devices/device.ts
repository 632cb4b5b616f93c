import { z } from "zod";

import { id } from "../http/fields";

export const deviceKinds = ["staff", "counter", "door", "display"] as const;
export type DeviceKind = (typeof deviceKinds)[number];

export const maxDevices = 50;

export const device = z.object({ id, storeId: id, name: z.string(), kind: z.enum(deviceKinds) });
export type Device = z.infer<typeof device>;
