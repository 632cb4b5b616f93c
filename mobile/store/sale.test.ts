import { advance, amountOf, newSale } from "./sale";

/** Digits stand for their keys, and any other text for the key of that name. */
function play(type, ...steps) {
  return steps
    .flatMap((step) => {
      if (typeof step !== "string") return step;
      return (/^\d+$/.test(step) ? [...step] : [step]).map((key) => ({ type: "key", key }));
    })
    .reduce(advance, newSale(type));
}

const mayEarn = { customerId: "regular", maskedPhone: "010-****-7771" };
const choose = { type: "chosen", customerId: "regular" };
const count = (stamps) => ({ type: "counted", stamps });
const open = (name) => ({ type: "goTo", step: { name, mayEarn } });
const [spend, close] = [{ type: "spending" }, { type: "sheetClosed" }];
const earned = { type: "earned", earned: { entryId: "7" }, maskedPhone: "010-****-7771" };

test.each([
  [["00005678"], "00005678"],
  [["01000005678"], "00005678"],
  [["00005679", "erase", "8"], "00005678"],
  [["0000", "clear", "erase", "5"], "5"],
])("the keys %j give the digits %s", (keys, digits) => {
  expect(play("stamp", ...keys).phone).toEqual({ digits, problem: null });
});

test("a paste that is no number keeps what was typed", () => {
  const sale = play("stamp", "000", { type: "paste", text: "02-123-4567" });
  expect(sale.phone).toEqual({ digits: "000", problem: "paste" });
});

test("a digit too many is named, until it is erased", () => {
  expect(play("stamp", "000056789").phone).toEqual({ digits: "00005678", problem: "tooLong" });
  expect(play("stamp", "000056789", "erase").phone).toEqual({ digits: "00005678", problem: null });
});

test("a purchase past the limit is named, and earns nothing until it is corrected", () => {
  const sale = play("point", "00005678", "30001002", "0");
  expect([sale.won.problem, amountOf(sale)]).toEqual(["tooLong", 0]);
  expect(amountOf(advance(sale, { type: "key", key: "erase" }))).toBe(3_000_100);
});

test.each(["00005678", "01000005678"])("for points, the amount follows the number %s", (number) => {
  const sale = play("point", number, "012", { type: "key", key: "000" });
  expect([sale.phone.digits, amountOf(sale)]).toEqual(["00005678", 12_000]);
});

test("erasing past the amount goes back into the number", () => {
  const sale = play("point", "00005679", "5", "erase", "erase", "8", "70");
  expect([sale.phone.digits, amountOf(sale)]).toEqual(["00005678", 70]);
});

test("any change to the digits drops the chosen regular", () => {
  expect(play("stamp", "5678", choose, "erase", "8").chosenId).toBeNull();
});

test("digits after a chosen regular begin the next sale", () => {
  expect(play("stamp", "7771", choose, count(3), "7772")).toEqual(play("stamp", "7772"));
});

const endings = {
  "an earn": [{ type: "earning" }],
  "a redemption": [open("redeeming"), spend, { type: "spent", message: "Done" }, close],
  "a redemption that has no answer yet": [open("redeeming"), spend, close],
  "a voucher": [open("handingOver"), spend, close],
  "a coupon": [spend],
  Clear: ["clear"],
};

describe.each(Object.keys(endings))("after %s, nothing reaches the next sale", (ending) => {
  test.each([
    ["stamp", ["7771", choose, count(3)], ["7772"]],
    ["stamp", ["00007771", count(3)], ["00007772"]],
    ["point", ["7771", choose, "9000"], ["30001002", "4500"]],
    ["point", ["00007771"], ["30001002", "4500"]],
  ])("%s, %j", (type, first, next) => {
    expect(play(type, ...first, ...endings[ending], ...next)).toEqual(play(type, ...next));
  });
});

test("a sheet that is closed unused leaves the sale as it was", () => {
  const begun = ["7771", choose, "4500"];
  expect(play("point", ...begun, open("redeeming"), "9", close)).toEqual(play("point", ...begun));
});

test("the customer who has just redeemed is offered until the next one's first digit", () => {
  const redeemed = ["7771", choose, ...endings["a redemption"]];
  expect(play("stamp", ...redeemed).receipt).toEqual({ kind: "spent", message: "Done", mayEarn });
  expect(play("stamp", ...redeemed, "7").receipt).toBeNull();
});

test("a late answer never touches the next customer's digits", () => {
  const sale = play("stamp", "7771", choose, { type: "earning" }, "77", earned, "72");
  expect([sale.phone.digits, sale.chosenId]).toEqual(["7772", null]);
});

test("an undo takes back its own receipt, and no other", () => {
  expect(play("stamp", earned, { type: "undone", entryId: "7" }).receipt).toBeNull();
  expect(play("stamp", earned, { type: "undone", entryId: "6" }).receipt).not.toBeNull();
});

test("a refused earn comes back whole, without an amount of the other type", () => {
  const again = { type: "enteredAgain", phone: "+821000005678", amount: 4500 };
  expect(play("point", "12", again)).toEqual(play("point", "00005678", "4500"));
  expect(play("stamp", "12", again)).toEqual(play("stamp", "00005678"));
});
