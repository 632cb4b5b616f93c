export default {
  index: "홈",
  cards: "내 카드",
  coupons: "쿠폰",
  stores: "매장 찾기",
};
