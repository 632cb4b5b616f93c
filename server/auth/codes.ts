import { randomInt, randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";

import { resendAfterSeconds } from "@store-stamp/contract/auth/endpoints";
import { authRefusals } from "@store-stamp/contract/auth/refusals";
import type { Refusal } from "@store-stamp/contract/http/refusal";
import type { Language } from "@store-stamp/contract/language";
import { after, dayMs, hourMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { eq, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { type Committing, CountedRefusal } from "../db/commit";
import { inTransaction, only } from "../db/query";
import type { Relay, RelayMessage } from "../notices/relay";
import { countEvent, minutesUntil, resetCount, uncountEvent } from "./counters";
import { sameSecret } from "./keyring";
import { signInCodes } from "./tables";

const codeMinutes = 5;
const wrongInARow = { limit: 5, lockMs: 10 * minuteMs };
const wrongInADay = { name: "wrong codes", windowMs: dayMs, limit: 20, lockMs: dayMs };
const sentToNumber = { name: "codes to a number", windowMs: dayMs, limit: 10 };
const sentFromAddress = { name: "codes from an address", windowMs: hourMs, limit: 300 };

type CodeRow = typeof signInCodes.$inferSelect;

/** Takes the number's row for this transaction, so that guesses are counted one at a time. */
async function takeRow({ db, now, keyring }: Scope, phone: string): Promise<CodeRow> {
  const { touchedAt, issuedAt, earlierIssuedAt, lockedUntil } = signInCodes;
  // If the clock has been put back, the row's moments go back with it, so that no wait grows.
  const setBack = sql`case when ${touchedAt} > ${after(now, minuteMs)} then ${touchedAt} - excluded.touched_at else interval '0' end`;
  return only(
    await db
      .insert(signInCodes)
      .values({ phoneHash: keyring.digest("phone", phone), touchedAt: now })
      .onConflictDoUpdate({
        target: signInCodes.phoneHash,
        set: {
          touchedAt: now,
          issuedAt: sql`${issuedAt} - ${setBack}`,
          earlierIssuedAt: sql`${earlierIssuedAt} - ${setBack}`,
          lockedUntil: sql`${lockedUntil} - ${setBack}`,
        },
      })
      .returning(),
  );
}

async function changeRow({ db }: Scope, row: CodeRow, change: Partial<CodeRow>): Promise<void> {
  await db.update(signInCodes).set(change).where(eq(signInCodes.phoneHash, row.phoneHash));
}

function lockRefusal(lockedUntil: Date, now: Date): Refusal {
  return authRefusals.number_locked(minutesUntil(lockedUntil, now));
}

function refuseIfLocked({ lockedUntil }: CodeRow, now: Date): void {
  if (lockedUntil && lockedUntil > now) throw new CountedRefusal(lockRefusal(lockedUntil, now));
}

/** The hashes of the last two codes, as far as they are unused and still good. */
function codesOut(row: CodeRow, now: Date): string[] {
  const oldest = after(now, -codeMinutes * minuteMs);
  const ifGood = (hash: string | null, issuedAt: Date | null) =>
    hash && issuedAt && issuedAt > oldest ? [hash] : [];
  return [
    ...ifGood(row.codeHash, row.issuedAt),
    ...ifGood(row.earlierCodeHash, row.earlierIssuedAt),
  ];
}

function secondsUntilResend({ sent, codeHash, issuedAt }: CodeRow, now: Date): number {
  if (!sent || !codeHash || !issuedAt) return 0;
  return Math.ceil(resendAfterSeconds - Math.max(0, now.getTime() - issuedAt.getTime()) / 1000);
}

function hashCode({ keyring }: Scope, row: CodeRow, code: string): string {
  return keyring.digest("sign-in code", `${row.phoneHash} ${code}`);
}

function asEarlier({ codeHash, issuedAt }: CodeRow) {
  return { earlierCodeHash: codeHash, earlierIssuedAt: issuedAt };
}

async function addCode(scope: Scope, row: CodeRow, change: Partial<CodeRow>): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const codeHash = hashCode(scope, row, code);
  await changeRow(scope, row, { ...asEarlier(row), codeHash, issuedAt: scope.now, ...change });
  return code;
}

/** For the operator: sends nothing, counts toward no limit, and lifts any lock. */
export async function issueUnsentCode(scope: Scope, phone: string): Promise<string> {
  const row = await takeRow(scope, phone);
  await resetCount(scope, wrongInADay, phone);
  return addCode(scope, row, { sent: false, wrongInARow: 0, lockedUntil: null });
}

function codeText(code: string, language: Language): string {
  return {
    ko: `[스토어 스탬프] 인증번호 ${code} (${codeMinutes}분간 유효). 다른 사람에게 알려 주지 마세요.`,
    en: `[Store Stamp] Your code is ${code}. It lasts ${codeMinutes} minutes. Never share it.`,
  }[language];
}

const triesWhileBusy = 4;

/** Someone is waiting, so a provider's "not yet" is waited out for a few seconds at most. */
async function sendPatiently(relay: Relay, message: RelayMessage): Promise<boolean> {
  for (let tries = 1; ; tries += 1) {
    const { outcome, retryAfterMs = 1_000 } = await relay.send(message);
    if (outcome !== "later" || tries === triesWhileBusy || retryAfterMs > 2_000)
      return outcome === "sent";
    await pause(retryAfterMs);
  }
}

/** Its text may still arrive, so the code stays good, but it pushes out none that was sent. */
async function takeBackSend(scope: Scope, phone: string, address: string, code: string) {
  const row = await takeRow(scope, phone);
  await uncountEvent(scope, sentToNumber, phone);
  await uncountEvent(scope, sentFromAddress, address);
  if (row.codeHash !== hashCode(scope, row, code)) return;
  const latest = { codeHash: row.earlierCodeHash, issuedAt: row.earlierIssuedAt };
  await changeRow(scope, row, { ...latest, ...asEarlier(row), sent: false });
}

/** A code skips the outbox, where it would be stored. */
export async function sendCode(
  scope: Committing,
  { phone, address, language }: { phone: string; address: string; language: Language },
): Promise<void> {
  const { relay, now } = scope;
  if (!relay?.channels.includes("sms")) throw authRefusals.no_relay();

  const row = await takeRow(scope, phone);
  refuseIfLocked(row, now);
  const secondsLeft = secondsUntilResend(row, now);
  if (secondsLeft > 0) throw new CountedRefusal(authRefusals.resend_too_soon(secondsLeft));
  if ((await countEvent(scope, sentToNumber, phone)).count > sentToNumber.limit) {
    throw authRefusals.too_many_codes(sentToNumber.limit);
  }
  if ((await countEvent(scope, sentFromAddress, address)).count > sentFromAddress.limit) {
    throw authRefusals.too_many_codes_from_address(sentFromAddress.limit);
  }
  const code = await addCode(scope, row, { sent: true });

  scope.afterCommit(async (outside) => {
    const isSent = await sendPatiently(relay, {
      id: `code_${randomUUID()}`,
      channel: "sms",
      to: phone,
      kind: "code",
      template: "sign_in_code",
      language,
      variables: { code },
      body: codeText(code, language),
    });
    if (isSent) return;
    await inTransaction(outside, (within) => takeBackSend(within, phone, address, code));
    throw authRefusals.code_not_sent();
  });
}

async function countWrongCode(scope: Scope, row: CodeRow, phone: string): Promise<Refusal> {
  const inARow = row.wrongInARow + 1;
  const lockedForADay = (await countEvent(scope, wrongInADay, phone)).count >= wrongInADay.limit;
  if (!lockedForADay && inARow < wrongInARow.limit) {
    await changeRow(scope, row, { wrongInARow: inARow });
    return authRefusals.wrong_code();
  }
  if (lockedForADay) await resetCount(scope, wrongInADay, phone);
  const lockedUntil = after(scope.now, (lockedForADay ? wrongInADay : wrongInARow).lockMs);
  await changeRow(scope, row, { wrongInARow: 0, lockedUntil });
  return lockRefusal(lockedUntil, scope.now);
}

/** Call it before the request writes anything: a wrong guess commits, so that it counts. */
export async function spendCode(
  scope: Committing,
  { phone, code }: { phone: string; code: string },
): Promise<void> {
  const row = await takeRow(scope, phone);
  refuseIfLocked(row, scope.now);
  const out = codesOut(row, scope.now);
  // With nothing to guess, a stranger's guesses must not lock the number's holder out.
  if (out.length === 0) throw authRefusals.wrong_code();
  if (!out.some((hash) => sameSecret(hashCode(scope, row, code), hash)))
    throw new CountedRefusal(await countWrongCode(scope, row, phone));
  await changeRow(scope, row, { codeHash: null, earlierCodeHash: null, wrongInARow: 0 });
}
