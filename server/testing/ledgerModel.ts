import { isDeepStrictEqual } from "node:util";

/**
 * The loyalty rules again, as plainly as they can be written, for the simulation to compare with.
 * A card is a list of single stamps or points. A stamp knows the change of rule that it was earned
 * under, and its card the changes that it `keeps`. Each action returns null if it must be refused.
 */
export class LedgerModel {
  today = 0;
  changes = [];
  promotions = [];
  cards = new Map();
  lotsMade = 0;

  inForce(type, asOf = Infinity) {
    const made = this.changes.filter(
      ({ version, rule }) => version <= asOf && rule.type === (type ?? rule.type),
    );
    return made.findLast(({ undone }) => !undone) ?? made.at(-1);
  }

  get rule() {
    return this.inForce().rule;
  }

  setRule({ pointsPerStamp, ...rule }) {
    const before = this.inForce();
    const loose = [...this.cards.values()]
      .map((card) => ({ card, stamps: card.type === "stamp" ? this.looseStampsOf(card) : 0 }))
      .filter(({ stamps }) => stamps > 0);
    const isSwitch = rule.type === "point" && before.rule.type === "stamp";
    if (isSwitch && loose.length > 0 && !pointsPerStamp) return null;
    const converted = pointsPerStamp ? loose : [];
    if (converted.length === 0 && isDeepStrictEqual(rule, before?.rule)) return before;

    const change = {
      version: this.changes.length,
      day: this.today,
      rule,
      pointsPerStamp: converted.length > 0 && pointsPerStamp,
    };
    this.changes.push(change);
    change.conversions = [];
    for (const { card, stamps } of converted) this.convert(change, card, stamps);
    return change;
  }

  convert(change, card, stamps) {
    const { pointsPerStamp, day, rule } = change;
    const taken = this.take(card, stamps);
    if (card.units.length > 0) card.keeps.add(this.inForce("stamp").version);
    const points = this.give(this.cardOf(card.phone, "point"), stamps * pointsPerStamp);
    const conversion = { change, card, taken, points, order: points.lot.order };
    const lastDay = rule.pointExpiryDays ? day + rule.pointExpiryDays : Infinity;
    Object.assign(points.lot, { lastDay, conversion });
    change.conversions.push(conversion);
  }

  stampsLeftOf({ change, points }) {
    const left = points.card.units.filter(({ lot }) => lot === points.lot && lot.conversion);
    return Math.floor(left.length / change.pointsPerStamp);
  }

  unconvert(conversion) {
    const { change, taken, points } = conversion;
    const stamps = this.stampsLeftOf(conversion);
    if (stamps === 0) return;
    this.take(points.card, stamps * change.pointsPerStamp, points);
    points.lot.conversion = null;
    const units = taken.units.toSorted((a, b) => a.version - b.version).slice(0, stamps);
    this.putBack(this.cardOf(points.card.phone, "stamp"), { ...taken, units });
  }

  undoRule() {
    const last = this.changes.at(-1);
    if (last.version === 0 || last.undone || last.day < this.today) return null;
    last.undone = true;
    for (const conversion of last.conversions) this.unconvert(conversion);
    return last;
  }

  cardOf(phone, type) {
    const key = `${phone} ${type}`;
    if (!this.cards.has(key))
      this.cards.set(key, { phone, type, units: [], keeps: new Set(), rewards: 0 });
    return this.cards.get(key);
  }

  /** The goals that a stamp card could redeem by once its oldest `spent` stamps were gone. */
  goalsOf(card, spent = 0) {
    const oldest = card.units.map(({ version }) => version).sort((a, b) => a - b)[spent];
    const kept = [...card.keeps].filter((version) => version >= oldest).sort((a, b) => a - b);
    return [...kept, Infinity]
      .map((version) => this.inForce("stamp", version).rule)
      .map(({ stampsForReward: stamps, rewardText }) => ({ stamps, rewardText, isGoal: true }))
      .sort((a, b) => a.stamps - b.stamps);
  }

  choicesOf(card) {
    const goals = this.goalsOf(card);
    return [
      ...goals.filter((one) => one === goals.find((any) => any.rewardText === one.rewardText)),
      ...(this.rule.smallerRewards ?? []),
    ];
  }

  looseStampsOf(card) {
    const leftPreferring = (rewardText, spent = 0) => {
      const left = card.units.length - spent;
      const inReach = this.goalsOf(card, spent).filter(({ stamps }) => stamps <= left);
      const next = inReach.find((one) => one.rewardText === rewardText) ?? inReach[0];
      return next ? leftPreferring(rewardText, spent + next.stamps) : left;
    };
    return Math.min(...this.goalsOf(card).map(({ rewardText }) => leftPreferring(rewardText)));
  }

  thresholdOf(card) {
    return card.type === "stamp" ? this.goalsOf(card)[0].stamps : (this.rule.minRedeemPoints ?? 1);
  }

  passDays(days) {
    this.today += days;
    for (const card of this.cards.values()) {
      for (const unit of card.units) if (unit.lot.lastDay < this.today) unit.lot.expired += 1;
      card.units = card.units.filter(({ lot }) => lot.lastDay >= this.today);
    }
  }

  newLot(lastDay) {
    return { lastDay, expired: 0, order: (this.lotsMade += 1) };
  }

  give(card, count) {
    const { version, rule } = this.inForce(card.type);
    const lot = this.newLot(rule.pointExpiryDays ? this.today + rule.pointExpiryDays : Infinity);
    this.putBack(card, {
      units: Array.from({ length: count }, () => ({ lot, version })),
      keeps: [version],
    });
    return { card, count, lot, version };
  }

  putBack(card, { units, keeps }) {
    card.units.push(...units);
    for (const version of keeps) card.keeps.add(version);
  }

  /** Points go by their last day, and stamps newest first. Those of the entry `from` go before all. */
  take(card, count, from, oldestFirst = false) {
    if (count > card.units.length) return null;
    if (card.type === "point") {
      const rank = ({ lot }) =>
        lot === from?.lot ? -1 : Math.min(lot.lastDay, 1e6) * 1e6 + lot.order;
      return { units: card.units.sort((a, b) => rank(a) - rank(b)).splice(0, count), keeps: [] };
    }
    const rank = (version) => (version === from?.version ? -1e6 : oldestFirst ? version : -version);
    const units = card.units.sort((a, b) => rank(a.version) - rank(b.version)).splice(0, count);
    const left = card.units.map(({ version }) => version);
    const passed = [...card.keeps].filter((version) => rank(version) <= rank(units.at(-1).version));
    const lapsed = [...card.keeps].filter(
      (version) =>
        version < Math.min(...left) || (version === from?.version && !left.includes(version)),
    );
    for (const version of lapsed) card.keeps.delete(version);
    return { units, keeps: [...passed, ...lapsed] };
  }

  earn(phone, amount) {
    const { type, pointRatePct } = this.rule;
    const running = this.promotions.filter(({ lastDay }) => lastDay >= this.today);
    const times = Math.max(1, ...running.map(({ multiplier }) => multiplier));
    const earnedBy = (won) => Math.floor((won * pointRatePct) / 100) * times;
    const count = type === "stamp" ? amount * times : earnedBy(amount);
    if (count === 0) return null;
    const purchase = type === "point" && { won: amount, earnedBy };
    return { ...this.give(this.cardOf(phone, type), count), ...purchase };
  }

  redeem(card, { points, stamps, rewardText }) {
    const isNamed = (one) => !stamps || (one.stamps === stamps && one.rewardText === rewardText);
    const reward = card.type === "stamp" && this.choicesOf(card).find(isNamed);
    const taken = reward
      ? this.take(card, reward.stamps, null, reward.isGoal)
      : card.units.length >= this.thresholdOf(card) && this.take(card, points);
    if (!taken) return null;
    card.rewards += 1;
    return { card, ...taken };
  }

  standingOf(earn) {
    return Math.max(earn.count - earn.lot.expired, 0);
  }

  /** A card that was converted since is converted again, without the earn. */
  takeBack(earn) {
    const { card } = earn;
    const needed = [];
    let owed = this.standingOf(earn);
    for (const one of this.changes.flatMap(({ undone, conversions }) =>
      undone ? [] : conversions,
    )) {
      const isSince = one.card === card && one.change.version > earn.version;
      if (!isSince || owed <= 0 || this.stampsLeftOf(one) === 0) continue;
      needed.push(one);
      owed -= this.stampsLeftOf(one);
    }
    if (owed > card.units.length) return null;
    for (const conversion of needed) this.unconvert(conversion);
    const taken = this.take(card, this.standingOf(earn), earn);
    const change =
      needed.at(-1)?.change ??
      this.changes.findLast(
        (one) => one.pointsPerStamp && !one.undone && one.version > earn.version,
      );
    if (!change || change.day + (change.rule.pointExpiryDays || Infinity) < this.today)
      return taken;
    const loose = this.rule.type === "point" ? this.looseStampsOf(card) : -owed;
    if (loose > 0) this.convert(change, card, loose);
    return taken;
  }

  undo(entry) {
    const { card } = entry;
    if (entry.undone) return null;
    if (entry.units) {
      this.putBack(card, entry);
      card.rewards -= 1;
      this.passDays(0);
    } else if (!(entry.taken = this.takeBack(entry))) return null;
    return Object.assign(entry, { undone: true });
  }

  giveBack(earn, won) {
    if (earn.undone || !earn.won || won > earn.won) return null;
    if (won === earn.won) return this.undo(earn);
    const owed = Math.max(this.standingOf(earn) - earn.earnedBy(earn.won - won), 0);
    if (!this.take(earn.card, owed, earn)) return null;
    return Object.assign(earn, { won: earn.won - won, count: earn.count - owed });
  }

  adjust(card, delta) {
    return delta > 0 ? this.give(card, delta) : this.take(card, -delta);
  }

  moveEarn(earn, phone) {
    if (earn.units || phone === earn.card.phone || this.standingOf(earn) === 0) return null;
    if (!this.undo(earn)) return null;
    const [target, lot] = [this.cardOf(phone, earn.card.type), this.newLot(earn.lot.lastDay)];
    this.putBack(target, {
      ...earn.taken,
      units: earn.taken.units.map((unit) => ({ ...unit, lot })),
    });
    this.passDays(0);
    return target;
  }

  /** A change of number takes both cards, and their `entries` are the new number's from then on. */
  moveCard({ phone: before }, phone, entries) {
    if (phone === before) return null;
    const conversions = this.changes.flatMap((change) => change.conversions);
    for (const held of [...entries, ...conversions, ...conversions.map(({ points }) => points)]) {
      if (held.card.phone === before)
        Object.assign(held, { card: this.cardOf(phone, held.card.type), changedNumber: true });
    }
    return [...this.cards.values()]
      .filter((card) => card.phone === before)
      .map((card) => {
        const target = this.cardOf(phone, card.type);
        if (card.units.length > 0) this.putBack(target, this.take(card, card.units.length));
        target.rewards += card.rewards;
        return Object.assign(card, { rewards: 0 });
      });
  }

  nextExpiryOf(card) {
    const lastDay = Math.min(...card.units.map(({ lot }) => lot.lastDay));
    return lastDay === Infinity
      ? null
      : { lastDay, points: card.units.filter(({ lot }) => lot.lastDay === lastDay).length };
  }
}
