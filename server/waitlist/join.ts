import type { ValidRequestOf } from "@store-stamp/contract/http/endpoint";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { Language } from "@store-stamp/contract/language";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { nextClosing } from "@store-stamp/contract/waitlist/closing";
import { groupIndexOf } from "@store-stamp/contract/waitlist/groups";
import type { joinWaitlist } from "@store-stamp/contract/waitlist/endpoints";
import { lineRefusals, waitRefusals } from "@store-stamp/contract/waitlist/refusals";
import { maxActiveWaits, maxJoinsADay } from "@store-stamp/contract/waitlist/wait";
import { and, eq, gte, isNotNull, isNull } from "drizzle-orm";

import type { Member, Tablet } from "../auth/caller";
import { users } from "../auth/tables";
import { userIdFor } from "../auth/users";
import type { Scope } from "../context";
import { only } from "../db/query";
import { lockStore } from "../stores/stores";
import { announcePlace, readLine } from "./line";
import { waitNotices } from "./notices";
import { backOfLine } from "./numbers";
import { type Status, activeWaitsOf } from "./status";
import { waits } from "./tables";

type Joining = ValidRequestOf<typeof joinWaitlist>["body"];

/** Whose wait it is to be. Only a store's own people may give a number that is not theirs, or none. */
export function numberToJoin(caller: Member | Tablet, joining: Joining): string | null {
  const { storeId, phone, noPhone } = joining;
  const own = caller.kind === "member" ? caller.phone : undefined;
  if (own && !noPhone && (phone ?? own) === own) return own;
  if (caller.storeId === null) throw waitRefusals.not_own_number();
  if (caller.storeId !== storeId.toLowerCase()) throw commonRefusals.not_found();
  if (!phone && !noPhone) throw waitRefusals.phone_needed();
  return phone ?? null;
}

/** Refuses a user who cannot take one more place. Their joins at other stores queue on this lock. */
export async function claimPlaceFor(scope: Scope, userId: string, storeId: string): Promise<void> {
  const [user] = await scope.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isNotNull(users.phone)))
    .for("no key update");
  if (!user) throw waitRefusals.party_erased();
  const active = await activeWaitsOf(scope, userId);
  if (active.some((wait) => wait.storeId === storeId)) throw waitRefusals.already_waiting();
  if (active.length >= maxActiveWaits) throw waitRefusals.too_many_waits();
}

async function mustNotJoinTooOften({ db }: Scope, userId: string, storeId: string, today: string) {
  const joinedToday = and(
    eq(waits.userId, userId),
    eq(waits.storeId, storeId),
    gte(waits.businessDay, today),
  );
  if ((await db.$count(waits, joinedToday)) >= maxJoinsADay) throw waitRefusals.too_many_joins();
}

/** Someone with no account gets their messages in the language that they chose at the door. */
export async function noteGuestsLanguage({ db }: Scope, userId: string, language: Language) {
  await db
    .update(users)
    .set({ language })
    .where(and(eq(users.id, userId), isNull(users.registeredAt)));
}

/** Within a transaction. A null `phone` is a guest with none. */
export async function joinLine(
  scope: Scope,
  { storeId, partySize, privacyVersion }: Joining,
  phone: string | null,
): Promise<Status> {
  const { db, now } = scope;
  const userId = phone && (await userIdFor(scope, phone));
  const store = await lockStore(scope, storeId);
  if (userId) await claimPlaceFor(scope, userId, store.id);
  const { state } = await readLine(scope, store);
  if (state !== "open") throw lineRefusals[state]();
  const today = businessDayAt(store, now);
  if (userId) await mustNotJoinTooOften(scope, userId, store.id, today);

  const { id } = only(
    await db
      .insert(waits)
      .values({
        ...{ storeId, userId, noPhone: !phone, partySize, privacyVersion },
        ...(await backOfLine(scope, storeId, today)),
        seatingGroup: groupIndexOf(store, partySize),
        state: "waiting",
        closesAt: nextClosing(store, now),
        createdAt: now,
      })
      .returning({ id: waits.id }),
  );
  return announcePlace(scope, id, waitNotices.joined);
}
