import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import { maskPhone } from "@store-stamp/contract/phone";
import { type SQL, and, desc, eq, getTableColumns, ne } from "drizzle-orm";

import { type Staff, creditOf } from "../auth/caller";
import { users } from "../auth/tables";
import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { cards, vouchers } from "./tables";

export const voucherColumns = { ...getTableColumns(vouchers), id: vouchers.entryId };

const mostWaiting = 50;
const mostEnded = 5;

async function readVouchers({ db }: Scope, where: SQL | undefined, limit: number) {
  const held = await db
    .select({ ...voucherColumns, phone: users.phone })
    .from(vouchers)
    .innerJoin(cards, eq(cards.id, vouchers.cardId))
    .innerJoin(users, eq(users.id, cards.userId))
    .where(where)
    .orderBy(desc(vouchers.entryId))
    .limit(limit);
  return held.map(({ phone, ...voucher }) => ({ ...voucher, maskedPhone: maskPhone(phone) }));
}

export function waitingVouchers(scope: Scope, where: SQL) {
  return readVouchers(scope, and(eq(vouchers.state, "waiting"), where), mostWaiting);
}

/** Those that wait, then the last few that were used or cancelled. */
export async function vouchersOfCard(scope: Scope, cardId: string) {
  const ofCard = eq(vouchers.cardId, cardId);
  return [
    ...(await waitingVouchers(scope, ofCard)),
    ...(await readVouchers(scope, and(ofCard, ne(vouchers.state, "waiting")), mostEnded)),
  ];
}

export async function lockVoucher({ db }: Scope, storeId: string, entryId: number) {
  const [voucher] = await db
    .select()
    .from(vouchers)
    .where(and(eq(vouchers.entryId, entryId), eq(vouchers.storeId, storeId)))
    .for("update");
  return found(voucher);
}

export async function handOverVoucher(scope: Scope, staff: Staff, entryId: number) {
  const { state, usedAt } = await lockVoucher(scope, staff.storeId, entryId);
  if (state === "void") throw loyaltyRefusals.voucher_void();
  if (usedAt) throw loyaltyRefusals.voucher_used(usedAt);
  return only(
    await scope.db
      .update(vouchers)
      .set({ state: "used", usedAt: scope.now, usedBy: creditOf(staff) })
      .where(eq(vouchers.entryId, entryId))
      .returning(voucherColumns),
  );
}
