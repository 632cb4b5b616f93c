import { wholeRewards } from "@store-stamp/contract/loyalty/terms";
import { addDays, dayMs } from "@store-stamp/contract/time/seoul";
import fc from "fast-check";
import { expect, test } from "vitest";

import { LedgerModel } from "../testing/ledgerModel";
import { newPhone, pointRule, stampRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

const dayAt = (day) => addDays("2027-01-08", day);

const steps = 250;
const weights = {
  earn: 9,
  redeem: 4,
  undo: 3,
  adjust: 1,
  moveEarn: 2,
  moveCard: 2,
  changeRule: 3,
  undoRule: 1,
  promote: 1,
  giveBack: 2,
  passDays: 3,
};
const deck = Object.entries(weights).flatMap(([action, weight]) => Array(weight).fill(action));

// Both databases run the same SQL, so each takes other steps.
test.each(process.env.TEST_DATABASE === "postgres" ? [2, 3] : [5])(
  "seed %i: the server agrees with a simple model at every step",
  async (seed) => {
    const draws = fc.sample(fc.noBias(fc.nat(1e6)), { seed, numRuns: steps * 12 });
    const between = (least, most) => least + (draws.pop() % (most - least + 1));
    const anyOf = (items) => items[between(0, items.length - 1)];

    const model = new LedgerModel();
    model.setRule({ ...stampRule, smallerRewards: [] });
    const { id: storeId, owner } = await server.openStore();
    const phones = [newPhone(), newPhone(), newPhone()];
    const entries = [];
    const outcomes = new Set();
    const knownCards = () => [...model.cards.values()].filter(({ id }) => id);
    const anyCard = () => anyOf(knownCards());
    const recentEntry = () => anyOf(entries.slice(-12));

    async function agree(action, expected, path, body) {
      const reply = await owner.post(path, body);
      expect(reply.status, `${action}: ${JSON.stringify(reply.body)}`).toBe(expected ? 200 : 409);
      outcomes.add(`${action} ${reply.status}`);
      if (expected?.changedNumber) outcomes.add(`${action} at a new number`);
      if (expected && ["earn", "redeem"].includes(action))
        entries.push(Object.assign(expected, { id: reply.body.entryId }));
    }

    async function rewardsReached() {
      const reached = [];
      for (const { id, type } of knownCards()) {
        const card = type === "stamp" && (await owner.ok.get(`/cards/${id}`));
        const earnedOn = (card.goals ?? []).filter(({ heldStamps }) => heldStamps !== null);
        for (const { rewardText } of earnedOn) {
          const goals = earnedOn.filter((one) => one.rewardText === rewardText);
          reached.push({ id, rewardText, count: wholeRewards({ ...card, goals }) });
        }
      }
      return reached;
    }

    const actions = {
      earn() {
        const [phone, amount] = [
          anyOf(phones),
          model.rule.type === "stamp" ? between(1, 10) : between(1, 900),
        ];
        return agree("earn", model.earn(phone, amount), "/earn", { phone, amount });
      },
      redeem(card = anyCard(), points = between(1, 60)) {
        const { stamps, rewardText } =
          (card.type === "stamp" && anyOf(model.choicesOf(card))) || {};
        const body = between(0, 1) ? { points } : { points, stamps, rewardText };
        return agree("redeem", model.redeem(card, body), `/cards/${card.id}/redeem`, body);
      },
      giveBack(entry = recentEntry(), amount = between(1, 500)) {
        return agree("giveBack", model.giveBack(entry, amount), `/ledger/${entry.id}/undo`, {
          amount,
          reason: "반품",
        });
      },
      promote(multiplier = between(2, 3), lastDay = model.today + between(0, 2)) {
        model.promotions.push({ multiplier, lastDay });
        const [from, to] = [dayAt(model.today), dayAt(lastDay)];
        return owner.ok.post(`/stores/${storeId}/promotions`, {
          title: "행사",
          multiplier,
          from,
          to,
        });
      },
      undo(entry = recentEntry()) {
        return agree("undo", model.undo(entry), `/ledger/${entry.id}/undo`, { reason: "정정" });
      },
      adjust(card = anyCard(), delta = between(-20, 10) || 1) {
        return agree("adjust", model.adjust(card, delta), `/cards/${card.id}/adjust`, {
          delta,
          reason: "정정",
        });
      },
      moveEarn(entry = recentEntry(), phone = anyOf(phones)) {
        return agree("moveEarn", model.moveEarn(entry, phone), `/cards/${entry.card.id}/move`, {
          phone,
          entryIds: [entry.id],
        });
      },
      moveCard(card = anyCard(), phone = anyOf(phones)) {
        if (card.units.length === 0) return;
        return agree("moveCard", model.moveCard(card, phone, entries), `/cards/${card.id}/move`, {
          phone,
        });
      },
      async changeRule() {
        const points = {
          ...pointRule,
          pointRatePct: between(1, 10),
          pointExpiryDays: anyOf([0, 2, 5, 12]),
          minRedeemPoints: between(1, 40),
        };
        const goal = between(2, 15);
        const stamps = {
          ...{ type: "stamp", stampsForReward: goal, rewardText: anyOf(["커피", "커피", "차"]) },
          smallerRewards: anyOf([[], [{ stamps: between(1, goal - 1), rewardText: "쿠키" }]]),
        };
        const rule = anyOf([points, { ...points, pointsPerStamp: between(1, 9) }, stamps, stamps]);
        const reached = await rewardsReached();
        const { status } = await owner.put(`/stores/${storeId}/rule`, rule);
        expect(status).toBe(model.setRule(rule) ? 200 : 409);
        outcomes.add(`changeRule ${status}`);

        // No change costs a card a reward that it reached under the terms it earned on.
        for (const { id, rewardText, count } of reached) {
          const card = await owner.ok.get(`/cards/${id}`);
          const goals = card.goals.filter((one) => one.rewardText === rewardText);
          expect(wholeRewards({ ...card, goals })).toBeGreaterThanOrEqual(count);
          if (count > 0) outcomes.add("reward kept");
        }
      },
      undoRule: () => agree("undoRule", model.undoRule(), `/stores/${storeId}/rule/undo`),
      async passDays(days = between(1, 4)) {
        model.passDays(days);
        server.advance(days * dayMs);
        // The background work is often late.
        if (days === 1) await server.work();
      },
    };

    for (let step = 0; step < steps; step += 1) {
      await actions[step === 0 ? "earn" : anyOf(deck)]();
      for (const phone of phones) {
        const { cards } = await owner.ok.post("/counter/look-up", { phone });
        // A card of which all was taken back is left out, but never one that holds something.
        for (const card of model.cards.values())
          if (card.phone === phone && card.units.length > 0)
            expect(cards.map(({ type }) => type)).toContain(card.type);
        for (const actual of cards) {
          const card = Object.assign(model.cardOf(phone, actual.type), { id: actual.id });
          const expiry = model.nextExpiryOf(card);
          expect(actual, `step ${step}`).toMatchObject({
            balance: card.units.length,
            threshold: model.thresholdOf(card),
            rewardsEarned: card.rewards,
            nextExpiry: expiry && {
              points: expiry.points,
              validThrough: dayAt(expiry.lastDay),
            },
          });
        }
      }
    }
    expect([...outcomes]).toEqual(
      expect.arrayContaining([
        "redeem 200",
        "redeem 409",
        "undo 200",
        "undo 409",
        "moveEarn 200",
        "moveCard 200",
        "giveBack 200",
        "undo at a new number",
        "undoRule 200",
        "changeRule 409",
        "reward kept",
      ]),
    );
  },
);
