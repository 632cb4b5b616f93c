import { displayPhone } from "@store-stamp/contract/phone";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";

import { listOf, listsOf } from "../testing/lists";
import { newPhone, pointRule, stampRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();
const inKorean = { "accept-language": "ko" };

test("the customer export imports into an empty store with the same balances and dates", async () => {
  const store = await server.openStore({ rule: { ...pointRule, pointExpiryDays: 30 } });
  const lists = listsOf(store);
  const [regular, lapsed] = [displayPhone(newPhone()), displayPhone(newPhone())];
  const many = Array.from({ length: 600 }, (_, index) => [`010-0000-${5000 + index}`, index + 1]);
  await lists.commit(listOf([regular, 7], [lapsed, 5, "2027-01-08"], ...many));
  await store.earn(regular, 2_000);
  await store.earn(regular, 4_000);
  server.setTime("2027-01-09 12:00");

  const lots = await lists.lots();
  expect(lots).toHaveLength(603);
  expect(lots.slice(0, 3)).toEqual([`${regular},300,2027-02-07`, `${regular},7,`, `${lapsed},0,`]);
  const file = await lists.exported("customers", inKorean);
  expect(
    file.startsWith("\uFEFF휴대폰 번호,포인트,유효기간,이름,메모,방문 횟수,최근 방문일\r\n"),
  ).toBe(true);

  const empty = listsOf(await server.openStore({ rule: { ...pointRule, pointExpiryDays: 5 } }));
  expect((await empty.commit(file)).body.problems).toEqual([]);
  expect(await empty.lots()).toEqual(lots);
  expect(parse(await empty.exported("ledger"), { bom: true, columns: true })).toHaveLength(602);
});

test("stamps left from before a switch to points are exported apart", async () => {
  const store = await server.openStore();
  const phone = displayPhone(newPhone());
  await store.earn(phone, 10);
  await store.owner.ok.put(`/stores/${store.id}/rule`, pointRule);
  await store.earn(phone, 1_000);
  expect(await store.owner.ok.get(`/stores/${store.id}/card-types`)).toEqual({
    types: ["point", "stamp"],
  });
  expect(await listsOf(store).lots()).toEqual([`${phone},50,`]);

  const empty = listsOf(await server.openStore({ rule: stampRule }));
  await empty.commit(await listsOf(store).exported("customers?type=stamp"));
  expect(await empty.lots()).toEqual([`${phone},10`]);
});

test("the ledger keeps typed text as text, in Seoul's time, and no erased number", async () => {
  const store = await server.openStore();
  const [customer, leaver] = [await server.signIn(), await server.signIn()];
  await store.owner.ok.patch("/me", { name: "@사장" });
  const { cardId } = await store.earn(customer.phone, 5);
  await store.earn(leaver.phone, 1);
  await leaver.ok.delete("/me");
  server.setTime("2027-01-09 00:30");
  const reason = '=SUM(1,2)\n"메모"';
  await store.owner.ok.post(`/cards/${cardId}/adjust`, { delta: -2, reason });

  const read = async (query = "") =>
    parse(await listsOf(store).exported(`ledger${query}`), { bom: true, columns: true });
  expect(await read()).toMatchObject([
    { Phone: displayPhone(customer.phone), Kind: "Earn", Change: "5", Balance: "5" },
    { Phone: "", Kind: "Earn" },
    { Phone: "", Kind: "Account deleted" },
    {
      Time: "2027-01-09 00:30:00",
      Change: "-2",
      Reason: `'${reason}`,
      Staff: expect.stringMatching(/^'@사장 010-\*{4}-/),
    },
  ]);
  expect(await read("?from=2027-01-09")).toHaveLength(1);
  expect(await read("?to=2027-01-08")).toHaveLength(3);
});
