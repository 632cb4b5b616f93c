export default {
  mode: "직원 모드",
  modeHelp: "적립, 웨이팅, 주문을 관리해요",
  leave: "직원 모드 나가기",
  sections: { earn: "적립", waitlist: "웨이팅", orders: "주문", customers: "고객", store: "매장" },
  groups: {
    rewards: "적립과 혜택",
    running: "매장 운영",
    page: "매장 페이지",
    data: "고객 데이터",
    safety: "점검과 보안",
  },
};
