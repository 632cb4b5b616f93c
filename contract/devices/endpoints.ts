import { z } from "zod";

import { withPin } from "../auth/lockedTablet";
import { endpoint } from "../http/endpoint";
import { id, idParams, instant, pageOf, storeParams } from "../http/fields";
import { device } from "./device";

const listedDevice = device.extend({ isLocked: z.boolean(), lastUsedAt: instant });
export type ListedDevice = z.infer<typeof listedDevice>;

export const listDevices = endpoint({
  method: "GET",
  path: "/stores/:storeId/devices",
  summary: "A store's paired devices, oldest first",
  access: ["owner"],
  reads: ["devices"],
  params: storeParams,
  reply: pageOf(listedDevice),
});

export const endDevice = endpoint({
  method: "DELETE",
  path: "/devices/:id",
  summary: "End a device's sign-in",
  access: ["owner"],
  changes: ["devices"],
  params: idParams,
});

export const resetPin = endpoint({
  method: "PUT",
  path: "/devices/:id/pin",
  summary: "Give a locked staff device a new PIN, and forget its wrong tries",
  access: ["owner"],
  changes: [],
  credentials: true,
  params: idParams,
  body: withPin,
});

export const checkTablet = endpoint({
  method: "GET",
  path: "/tablet",
  summary: "Succeeds for as long as this tablet's sign-in lasts",
  access: ["staffDevice", "lockedTablet", "counterDevice", "doorDevice", "displayDevice"],
  reads: ["devices"],
  reply: z.object({ storeId: id }),
});

export const getServing = endpoint({
  method: "GET",
  path: "/tablet/serving",
  summary: "Who is serving at this staff device, and who could be",
  access: ["staffDevice"],
  reads: ["team"],
  reply: z.object({
    employeeId: id.nullable(),
    employees: z.array(
      z.object({ id, name: z.string().nullable(), maskedPhone: z.string().nullable() }),
    ),
  }),
});

export const setServing = endpoint({
  method: "PUT",
  path: "/tablet/serving",
  summary: "Credit what this staff device does from now on to an employee, or to the device",
  access: ["staffDevice"],
  changes: ["team"],
  body: z.object({ employeeId: id.nullable() }),
});

const ownSignIn = z.object({
  id,
  /** The browser and system, where they could be told. */
  label: z.string().nullable(),
  isCurrent: z.boolean(),
  isLocked: z.boolean(),
  lastUsedAt: instant,
});

export const listSignIns = endpoint({
  method: "GET",
  path: "/me/sign-ins",
  summary: "The caller's sign-ins: this one, then the most recently used",
  access: ["customer"],
  reads: ["devices"],
  reply: pageOf(ownSignIn),
});

export const endOtherSignIns = endpoint({
  method: "DELETE",
  path: "/me/sign-ins",
  summary: "End all of the caller's sign-ins but this one",
  access: ["customer"],
  changes: ["devices"],
});
