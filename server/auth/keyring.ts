import { createHmac, hash, randomBytes, timingSafeEqual } from "node:crypto";

import { eq } from "drizzle-orm";

import type { Db } from "../db/database";
import { only } from "../db/query";
import { secrets } from "./tables";

export interface Keyring {
  /** A keyed hash. The purpose keeps a value made for one use from passing for another. */
  digest(purpose: string, value: string): string;
}

/** 256 random bits. */
export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

export function sameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(hash("sha256", given, "buffer"), hash("sha256", expected, "buffer"));
}

export async function loadKeyring(db: Db): Promise<Keyring> {
  const name = "signing key";
  await db.insert(secrets).values({ name, value: randomToken() }).onConflictDoNothing();
  const { value: key } = only(await db.select().from(secrets).where(eq(secrets.name, name)));
  return {
    digest: (purpose, value) =>
      createHmac("sha256", key).update(`${purpose}\n${value}`).digest("base64url"),
  };
}
