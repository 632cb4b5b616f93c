export default {
  mode: "직원 모드",
  modeHelp: "적립, 웨이팅, 주문을 관리해요",
  leave: "고객 화면으로",
  sections: { earn: "적립", waitlist: "웨이팅", orders: "주문", customers: "고객", store: "매장" },
};
