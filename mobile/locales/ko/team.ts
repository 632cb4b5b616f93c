export default {
  title: "직원 관리",
  help: "직원을 초대하고 내보내요",
  members: "함께 일하는 사람",
  owner: "사장님",
  employee: "직원",
  me: "{{name}} (나)",
  invite: "직원 초대",
  inviteHelp:
    "직원이 자기 휴대폰으로 로그인한 뒤, 설정의 ‘매장에 직원으로 합류’에 코드를 입력하면 돼요.",
  makeCode: "초대 코드 만들기",
  makeAnother: "새 코드 만들기",
  code: "초대 코드",
  codeLasts: "{{time}}까지 한 사람만 쓸 수 있어요",
  joined: "새 직원이 합류했어요: {{name}}",
  onlyOwner:
    "매장에는 사장님이 한 명은 있어야 해요. 물러나려면 다른 직원에게 먼저 매장을 넘겨 주세요.",
  actions: {
    promote: "공동 사장님으로 지정",
    handOver: "매장 넘기기",
    demote: "직원으로 변경",
    remove: "내보내기",
    leave: "매장에서 나가기",
  },
  effects: {
    promote: "리포트, 잔액 조정, 고객 목록, 직원 관리를 모두 쓸 수 있게 돼요.",
    handOver: "이 직원이 사장님이 되고 나는 직원이 돼요. 새 사장님만 되돌릴 수 있어요.",
    demote: "적립, 웨이팅, 주문은 그대로 하고 리포트, 잔액 조정, 직원 관리는 쓸 수 없게 돼요.",
    remove:
      "바로 직원 모드를 쓸 수 없고, 이 직원이 잠가 둔 태블릿도 로그아웃돼요. 적립 기록은 남아요.",
    leave: "직원 모드를 쓸 수 없게 돼요. 내 카드는 그대로 남아요.",
  },
  join: "매장에 직원으로 합류",
  joinHelp: "사장님께 받은 초대 코드를 입력해요",
  yourName: "이름 (선택)",
  yourNameHelp: "사장님의 직원 목록과 리포트에 보여요.",
  joinNow: "합류하기",
};
