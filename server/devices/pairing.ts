import { randomInt } from "node:crypto";

import { type DeviceKind, maxDevices } from "@store-stamp/contract/devices/device";
import { pairingDigits, pairingMinutes } from "@store-stamp/contract/devices/pairing";
import { deviceRefusals } from "@store-stamp/contract/devices/refusals";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, desc, eq, gt, inArray, isNull } from "drizzle-orm";

import type { Member } from "../auth/caller";
import { countEvent, minutesUntil, uncountEvent } from "../auth/counters";
import { type Requested, labelOf } from "../auth/signInLabel";
import { startSignIn } from "../auth/signIns";
import { signIns, users } from "../auth/tables";
import { holdUser, readUser } from "../auth/users";
import type { Scope } from "../context";
import { type Committing, CountedRefusal } from "../db/commit";
import { only } from "../db/query";
import { found } from "../http/found";
import { lockStore } from "../stores/stores";
import { isDeviceOf } from "./devices";
import { pairingCodes } from "./tables";

const wrongFromAddress = { name: "pairing tries", windowMs: pairingMinutes * minuteMs, limit: 10 };

interface NewDevice {
  storeId: string;
  name: string;
  kind: DeviceKind;
}

const hashOf = ({ keyring }: Scope, code: string) => keyring.digest("pairing code", code);

async function requireRoomForDevice(scope: Scope, storeId: string): Promise<void> {
  await lockStore(scope, storeId);
  if ((await scope.db.$count(signIns, isDeviceOf(scope, storeId))) >= maxDevices)
    throw deviceRefusals.too_many_devices();
}

/** Without a device, the code carries the maker's own sign-in. It ends with that sign-in. */
export async function issueCode(scope: Scope, { signInId }: Member, device?: NewDevice) {
  const { db, now, publicUrl } = scope;
  if (device) await requireRoomForDevice(scope, device.storeId);
  const surplus = db
    .select({ id: pairingCodes.id })
    .from(pairingCodes)
    .where(eq(pairingCodes.signInId, signInId))
    .orderBy(desc(pairingCodes.expiresAt))
    .offset(maxDevices);
  await db.delete(pairingCodes).where(inArray(pairingCodes.id, surplus));

  const code = String(randomInt(10 ** pairingDigits)).padStart(pairingDigits, "0");
  const expiresAt = after(now, pairingMinutes * minuteMs);
  const { id } = only(
    await db
      .insert(pairingCodes)
      .values({ ...device, signInId, codeHash: hashOf(scope, code), expiresAt })
      .returning({ id: pairingCodes.id }),
  );
  return { id, code, expiresAt, url: publicUrl && `${publicUrl}/pair#${code}` };
}

export async function stateOfCode({ db, now }: Scope, { signInId }: Member, id: string) {
  const [row] = await db
    .select()
    .from(pairingCodes)
    .where(and(eq(pairingCodes.id, id), eq(pairingCodes.signInId, signInId)));
  const { usedAt, expiresAt } = found(row);
  if (usedAt) return "used" as const;
  return expiresAt > now ? ("open" as const) : ("expired" as const);
}

/** Gives the code's row, if its maker could still make it. */
async function spendCode(scope: Scope, code: string) {
  const { db, now } = scope;
  const isOpen = and(
    eq(pairingCodes.codeHash, hashOf(scope, code)),
    isNull(pairingCodes.usedAt),
    gt(pairingCodes.expiresAt, now),
  );
  const [made] = await db
    .select({ maker: users, storeId: pairingCodes.storeId })
    .from(pairingCodes)
    .innerJoin(signIns, eq(signIns.id, pairingCodes.signInId))
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(isOpen);
  if (!made) return null;
  const { maker, storeId } = made;
  if (storeId && !(maker.isOwner && maker.storeId === storeId)) return null;

  await holdUser(scope, maker.id);
  const [spent] = await db.update(pairingCodes).set({ usedAt: now }).where(isOpen).returning();
  return spent ? { ...spent, makerId: maker.id } : null;
}

async function addDevice(scope: Scope, device: NewDevice) {
  const { storeId, name, kind } = device;
  await requireRoomForDevice(scope, storeId);
  const { id } = only(
    await scope.db.insert(users).values({ name, createdAt: scope.now }).returning({ id: users.id }),
  );
  const token = await startSignIn(scope, id, { storeId, deviceKind: kind });
  return { token, deviceId: id, device: { ...device, id }, user: null };
}

export async function pair(scope: Committing & Requested, code: string) {
  const address = scope.request.ip;
  const { count, resetsAt } = await countEvent(scope, wrongFromAddress, address);
  if (count > wrongFromAddress.limit)
    throw deviceRefusals.too_many_pairing_tries(minutesUntil(resetsAt, scope.now));
  const spent = await spendCode(scope, code);
  if (!spent) throw new CountedRefusal(deviceRefusals.pairing_code_invalid());
  await uncountEvent(scope, wrongFromAddress, address);

  const { storeId, name, kind, makerId } = spent;
  if (storeId && name && kind) return addDevice(scope, { storeId, name, kind });
  const token = await startSignIn(scope, makerId, { label: labelOf(scope) });
  return { token, deviceId: null, device: null, user: await readUser(scope, makerId) };
}
