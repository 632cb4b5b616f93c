import { weekdays } from "@store-stamp/contract/stores/hours";

export const adminToken = "operator-token-for-tests";

export const stampRule = { type: "stamp", stampsForReward: 10, rewardText: "아메리카노 1잔" };
export const pointRule = {
  type: "point",
  pointRatePct: 5,
  pointExpiryDays: 0,
  minRedeemPoints: 1,
  rewardText: "포인트",
};

export function everyDay(open, close) {
  return Object.fromEntries(weekdays.map((day) => [day, { open, close }]));
}

let numbersGiven = 0;

export function startNumbersAfresh() {
  numbersGiven = 0;
}

/** A number that this test file has not used, in E.164. */
export function newPhone() {
  return `+82100000${2000 + (numbersGiven += 1)}`;
}

/** Makes users and stores through the API. `clientFor` turns a token into a client. */
export function people(clientFor) {
  async function signIn(phone = newPhone()) {
    const { code } = await clientFor(adminToken).ok.post("/admin/sign-in-codes", { phone });
    const { token, user } = await clientFor().ok.post("/auth/verify", { phone, code });
    return { ...clientFor(token), phone, id: user.id };
  }

  async function openStore(fields = {}) {
    const store = {
      name: "느린오후 커피",
      hours: everyDay("00:00", "00:00"),
      rule: stampRule,
      ownerPhone: newPhone(),
      ...fields,
    };
    const { id } = await clientFor(adminToken).ok.post("/admin/stores", store);
    const owner = await signIn(store.ownerPhone);
    return { id, owner, earn: (phone, amount = 1) => owner.ok.post("/earn", { phone, amount }) };
  }

  return { signIn, openStore };
}
