import { randomInt, randomUUID } from "node:crypto";

import { resendAfterSeconds } from "@store-stamp/contract/auth/endpoints";
import { authRefusals } from "@store-stamp/contract/auth/refusals";
import type { Refusal } from "@store-stamp/contract/http/refusal";
import type { Language } from "@store-stamp/contract/language";
import { after, dayMs, hourMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, eq } from "drizzle-orm";

import type { Scope } from "../context";
import { type Committing, CountedRefusal } from "../db/commit";
import { only } from "../db/query";
import { countEvent, resetCount } from "./counters";
import { sameSecret } from "./keyring";
import { signInCodes } from "./tables";

const codeMinutes = 5;
const wrongInARow = { limit: 5, lockMs: 10 * minuteMs };
const wrongInADay = { name: "wrong codes", windowMs: dayMs, limit: 20, lockMs: dayMs };
const sentToNumber = { name: "codes to a number", windowMs: dayMs, limit: 10 };
const sentFromAddress = { name: "codes from an address", windowMs: hourMs, limit: 120 };

type CodeRow = typeof signInCodes.$inferSelect;

/** Takes the number's row for this transaction, so that guesses are counted one at a time. */
async function takeRow({ db, now, keyring }: Scope, phone: string): Promise<CodeRow> {
  return only(
    await db
      .insert(signInCodes)
      .values({ phoneHash: keyring.digest("phone", phone), touchedAt: now })
      .onConflictDoUpdate({ target: signInCodes.phoneHash, set: { touchedAt: now } })
      .returning(),
  );
}

async function changeRow({ db }: Scope, row: CodeRow, change: Partial<CodeRow>): Promise<void> {
  await db.update(signInCodes).set(change).where(eq(signInCodes.phoneHash, row.phoneHash));
}

function lockRefusal(lockedUntil: Date, now: Date): Refusal {
  return authRefusals.number_locked(Math.ceil((lockedUntil.getTime() - now.getTime()) / minuteMs));
}

function refuseIfLocked({ lockedUntil }: CodeRow, now: Date): void {
  if (lockedUntil && lockedUntil > now) throw lockRefusal(lockedUntil, now);
}

function unusedCodeAgeMs({ codeHash, issuedAt }: CodeRow, now: Date): number {
  return codeHash && issuedAt ? now.getTime() - issuedAt.getTime() : Infinity;
}

function hashCode({ keyring }: Scope, row: CodeRow, code: string): string {
  return keyring.digest("sign-in code", `${row.phoneHash} ${code}`);
}

async function replaceCode(scope: Scope, row: CodeRow, sent: boolean): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  await changeRow(scope, row, { codeHash: hashCode(scope, row, code), issuedAt: scope.now, sent });
  return code;
}

/** For the operator: sends nothing and counts toward no limit. */
export async function issueUnsentCode(scope: Scope, phone: string): Promise<string> {
  return replaceCode(scope, await takeRow(scope, phone), false);
}

function codeText(code: string, language: Language): string {
  return {
    ko: `[스토어 스탬프] 인증번호는 ${code}입니다. ${codeMinutes}분 안에 입력해 주세요. 다른 사람에게 알려 주지 마세요.`,
    en: `[Store Stamp] Your code is ${code}. It lasts ${codeMinutes} minutes. Never share it.`,
  }[language];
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
  const secondsLeft = Math.ceil(resendAfterSeconds - unusedCodeAgeMs(row, now) / 1000);
  if (row.sent && secondsLeft > 0) throw authRefusals.resend_too_soon(secondsLeft);
  if ((await countEvent(scope, sentToNumber, phone)).count > sentToNumber.limit) {
    throw authRefusals.too_many_codes(sentToNumber.limit);
  }
  if ((await countEvent(scope, sentFromAddress, address)).count > sentFromAddress.limit) {
    throw authRefusals.too_many_codes_from_address(sentFromAddress.limit);
  }
  const code = await replaceCode(scope, row, true);

  scope.afterCommit(async ({ db }) => {
    const accepted = await relay.send({
      id: `code_${randomUUID()}`,
      channel: "sms",
      to: phone,
      kind: "code",
      template: "sign_in_code",
      variables: { code },
      body: codeText(code, language),
    });
    if (accepted) return;
    // The text may still arrive, so the code stays good. Only the wait before a resend is lifted.
    await db
      .update(signInCodes)
      .set({ sent: false })
      .where(and(eq(signInCodes.phoneHash, row.phoneHash), eq(signInCodes.issuedAt, now)));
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
  const isFresh = unusedCodeAgeMs(row, scope.now) < codeMinutes * minuteMs;
  if (!isFresh || !sameSecret(hashCode(scope, row, code), row.codeHash ?? "")) {
    throw new CountedRefusal(await countWrongCode(scope, row, phone));
  }
  await changeRow(scope, row, { codeHash: null, wrongInARow: 0 });
}
