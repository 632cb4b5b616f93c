export default {
  soundOn: "소리 켜기",
  count: { waitlist: "{{count}}팀 대기", orders: "새 주문 {{count}}건" },
};
