export const sampleId = "0b7f6c1e-5d0a-4c57-9d55-3f1f4a1c2b01";
export const storeId = "0b7f6c1e-5d0a-4c57-9d55-3f1f4a1c2b02";

export const customer = {
  id: "0b7f6c1e-5d0a-4c57-9d55-3f1f4a1c2b03",
  phone: "+821000005678",
  name: null,
  role: "customer",
  storeId: null,
  isOwner: false,
  language: "ko",
  notifyPush: true,
  notifyMessenger: true,
  notifySms: true,
  createdAt: "2027-01-04T00:00:00.000Z",
};
export const owner = { ...customer, role: "staff", storeId, isOwner: true };

export const store = {
  ...{ id: storeId, name: "느린오후 커피", category: "카페", address: "느린길 12", region: "서울" },
  ...{ lat: 37.5623, lng: 126.9245, hours: {}, datesOff: [], photos: [], openState: "closed" },
  ...{ avgSeatMinutes: 10, ratingAvg: 0, reviewCount: 0 },
  services: { stamps: true, waitlist: false, order: false, coupons: false },
};

export const stampCard = {
  id: sampleId,
  storeId,
  storeName: "느린오후 커피",
  storeCategory: "카페",
  type: "stamp",
  balance: 7,
  threshold: 10,
  rewardText: "아메리카노 1잔",
  redeemable: false,
  goals: [{ stamps: 10, rewardText: "아메리카노 1잔", heldStamps: null }],
  smallerRewards: [],
  promotion: null,
  look: { color: "green", icon: null },
  rewardsEarned: 0,
  pointRatePct: null,
  stillEarning: true,
  nextExpiry: null,
  updatedAt: "2027-01-04T00:00:00.000Z",
};

export const stampRule = {
  ...{ type: "stamp", stampsForReward: 10, rewardText: "아메리카노 1잔", smallerRewards: [] },
  ...{ version: 3, promotion: null, today: "2027-01-08", look: stampCard.look },
};

export const pageWith = (...items) => ({ items, nextCursor: null });
