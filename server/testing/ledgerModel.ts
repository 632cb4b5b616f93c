/**
 * The loyalty rules again, as plainly as they can be written, for the simulation to compare with.
 * A card is a list of single stamps or points. Each action returns null if it must be refused.
 */
export class LedgerModel {
  today = 0;
  rules = {};
  cards = new Map();

  setRule(rule) {
    this.rule = this.rules[rule.type] = rule;
    for (const card of this.cards.values()) {
      if (card.type !== "stamp" || rule.type !== "stamp") continue;
      if (rule.stampsForReward < card.goal) card.goal = rule.stampsForReward;
      for (const redemption of card.redemptions)
        redemption.goal = Math.min(redemption.goal, rule.stampsForReward);
    }
  }

  cardOf(phone, type) {
    const key = `${phone} ${type}`;
    if (!this.cards.has(key))
      this.cards.set(key, { phone, type, units: [], redemptions: [], rewards: 0 });
    return this.cards.get(key);
  }

  thresholdOf(card) {
    if (card.type === "point") return this.rules.point.minRedeemPoints;
    return card.units.length > 0 ? card.goal : this.rules.stamp.stampsForReward;
  }

  passDays(days) {
    this.today += days;
    for (const card of this.cards.values()) {
      for (const unit of card.units) if (unit.lot.lastDay < this.today) unit.lot.expired += 1;
      card.units = card.units.filter(({ lot }) => lot.lastDay >= this.today);
    }
  }

  lotsMade = 0;

  give(card, count, lastDay) {
    card.goal = this.thresholdOf(card);
    const lot = { lastDay, expired: 0, order: (this.lotsMade += 1) };
    card.units.push(...Array.from({ length: count }, () => ({ lot })));
    return { card, count, lot };
  }

  take(card, count, firstFrom) {
    if (count > card.units.length) return null;
    const rank = ({ lot }) =>
      lot === firstFrom ? -1 : Math.min(lot.lastDay, 1e6) * 1e6 + lot.order;
    return card.units.sort((a, b) => rank(a) - rank(b)).splice(0, count);
  }

  lastDayOfNew(type) {
    const days = type === "point" && this.rules.point.pointExpiryDays;
    return days ? this.today + days : Infinity;
  }

  earn(phone, amount) {
    const { type, pointRatePct } = this.rule;
    const count = type === "stamp" ? amount : Math.floor((amount * pointRatePct) / 100);
    return count === 0 ? null : this.give(this.cardOf(phone, type), count, this.lastDayOfNew(type));
  }

  redeem(card, points) {
    const goal = this.thresholdOf(card);
    const units =
      card.units.length >= goal ? this.take(card, card.type === "stamp" ? goal : points) : null;
    if (!units) return null;
    card.rewards += 1;
    card.goal = this.rules.stamp?.stampsForReward;
    card.redemptions.push({ card, units, goal });
    return card.redemptions.at(-1);
  }

  undo(entry) {
    const { card } = entry;
    if (entry.undone) return null;
    if (entry.units) {
      card.goal = Math.min(this.thresholdOf(card), entry.goal);
      card.units.push(...entry.units);
      card.rewards -= 1;
      this.passDays(0);
    } else if (!this.take(card, entry.count - entry.lot.expired, entry.lot)) return null;
    return Object.assign(entry, { undone: true });
  }

  adjust(card, delta) {
    return delta > 0
      ? this.give(card, delta, this.lastDayOfNew(card.type))
      : this.take(card, -delta);
  }

  moveEarn(earn, phone) {
    if (earn.units) return null;
    const count = earn.count - earn.lot.expired;
    if (phone === earn.card.phone || count === 0 || !this.undo(earn)) return null;
    return this.give(this.cardOf(phone, earn.card.type), count, earn.lot.lastDay);
  }

  moveCard(card, phone) {
    if (phone === card.phone || card.units.length === 0) return null;
    const [target, goal] = [this.cardOf(phone, card.type), card.goal];
    const lastDays = card.units.splice(0).map(({ lot }) => lot.lastDay);
    for (const lastDay of new Set(lastDays))
      this.give(target, lastDays.filter((day) => day === lastDay).length, lastDay);
    target.goal = Math.min(target.goal, goal);
    return target;
  }

  nextExpiryOf(card) {
    const lastDay = Math.min(...card.units.map(({ lot }) => lot.lastDay));
    return lastDay === Infinity
      ? null
      : { lastDay, points: card.units.filter(({ lot }) => lot.lastDay === lastDay).length };
  }
}
