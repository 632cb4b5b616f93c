import { listCards } from "../contract/loyalty/cardEndpoints";
import { getCart } from "../contract/menu/cartEndpoints";
import { audit } from "../contract/operator/endpoints";
import { getBoard } from "../contract/waitlist/endpoints";
import { startPostgres } from "../scripts/postgres";
import { expect, stampRule, test as base } from "./support/fixtures";
import { openGrill } from "./support/grill";
import { button, confirm, customerCard, openKeypad, tapPhone } from "./support/keypad";

const test = base.extend({
  database: ["embedded", { option: true }],
  env: async ({ database }, use) => {
    if (database === "embedded") return use({});
    const postgres = await startPostgres({ fsync: "off" });
    await use({ DATABASE_URL: postgres.url });
    await postgres.stop();
  },
});

for (const database of ["embedded", "PostgreSQL"]) {
  test.describe(database, () => {
    test.use({ database });

    test("earn, redeem, join, pick, call and seat", async ({
      env,
      startServer,
      openTablet,
      openPhone,
    }) => {
      test.slow();
      const server = await startServer({ mode: "serve", env });
      const { api } = server;
      const { id: storeId, owner } = await openGrill(api, {
        rule: { ...stampRule, stampsForReward: 2 },
      });
      const customer = await api.signIn();

      const staff = await openTablet({ server, as: owner });
      await openKeypad(staff);
      await tapPhone(staff, customer.phone);
      await button(staff, "적립할 스탬프 늘리기").click();
      await button(staff, "스탬프 2개 적립").click();
      await customerCard(staff)
        .getByRole("button", { name: /^혜택 사용/ })
        .click();
      await confirm(staff, "사용 처리");
      expect((await api.call(listCards, {}, customer)).items).toMatchObject([
        { balance: 0, rewardsEarned: 1 },
      ]);

      const guest = await openPhone({ server, as: customer });
      await guest.goto(`/store/${storeId}/join`);
      await guest.getByRole("button", { name: "2명 웨이팅하기" }).click();
      await guest.getByRole("button", { name: /메뉴판 보기/ }).click();
      await button(guest, "목살 담기").click();
      const board = () => api.call(getBoard, { params: { storeId } }, owner);
      await expect.poll(async () => (await board()).active).toMatchObject([{ pickCount: 1 }]);

      await staff.getByRole("tab", { name: /^웨이팅/ }).click();
      await button(staff, "1번 호출").click();
      await button(guest, "지금 갈게요").click();
      // Seat takes the place of Call, where a tap in the moment of that change rightly does nothing.
      await expect(button(staff, "1번 다시 호출")).toBeVisible();
      await expect(staff.getByTestId("tap-shield")).toHaveCount(0);
      await button(staff, "1번 착석").click();
      await expect.poll(async () => (await board()).ended).toMatchObject([{ state: "seated" }]);
      const [{ id }] = (await board()).ended;
      expect((await api.call(getCart, { params: { id } }, owner)).total).toBe(18_000);
      expect((await api.call(audit)).problems).toEqual([]);
    });
  });
}
