export default {
  title: "적립 규칙",
  example: "이렇게 적립돼요",
  noExample: "규칙을 모두 채우면 예시가 나와요.",
  pointExample: "{{won}}을 결제하면 {{points}} 적립",
  neverExpires: "소멸되지 않아요",
  expires: "적립한 날부터 {{count}}일 뒤까지 유효",
  smallerAt: "{{count}}개에 {{reward}}",
  smaller: {
    title: "중간 혜택",
    help: "다 모으기 전에 받을 수 있는 작은 혜택이에요. 받으면 그만큼 스탬프가 빠져요.",
    one: "중간 혜택 {{place}}",
    stamps: "스탬프",
    reward: "받는 것",
    example: "예: 쿠키 1개",
    add: "중간 혜택 추가",
    remove: "중간 혜택 {{place}} 빼기",
  },
  convert: {
    title: "남은 스탬프를 포인트로",
    found: "{{cards}}에 혜택을 채우지 못한 스탬프가 모두 {{stamps}}개 있어요.",
    value: "스탬프 1개당 포인트",
    valueHelp: "보통 혜택의 가격을 필요한 스탬프 수로 나눠 정해요. 1P는 1원이에요.",
    needed: "남은 스탬프를 몇 포인트로 바꿔 줄지 적어 주세요.",
  },
  existingCards: "기존 카드는 이렇게 돼요",
  cards: "카드 {{amount}}장",
  count: {
    kept: "{{cards}}은 {{stamps}}개에 {{reward}} 혜택이 그대로 남아요.",
    converted:
      "{{cards}}의 스탬프 {{stamps}}개가 모두 {{points}}로 바뀌어요. 알림은 가지 않고 적립 내역에 남아요.",
    leftPoints: "{{cards}}에 쓸 수 있는 포인트가 모두 {{points}} 남아 있어요.",
    gaining: "저장하는 즉시 {{cards}}에 새로 쓸 수 있는 혜택이 생겨요.",
    noneGaining: "바로 혜택이 늘어나는 카드는 없어요.",
  },
  effect: {
    goalRaised:
      "이미 채웠거나 모으던 혜택은 그때 기준 그대로예요. 새로 시작하는 혜택부터 {{goal}}개가 필요해요.",
    goalLowered:
      "{{goal}}개 기준이 모든 카드에 바로 적용돼요. 그동안 적립한 카드는 나중에 기준을 올려도 이 기준이 남아요.",
    reward: "스탬프를 모으던 고객은 원래 혜택과 새 혜택 중에서 고를 수 있어요.",
    smaller: "중간 혜택은 모든 카드에서 바로 바뀌어요.",
    rate: "새 적립률은 다음 적립부터예요. 이미 모은 포인트는 그대로예요.",
    minimum: "최소 사용 포인트는 모든 카드에 바로 적용돼요.",
    expiry:
      "새 유효기간은 앞으로 적립하는 포인트에만 적용돼요. 이미 모은 포인트의 날짜는 그대로예요.",
    toPoints: "앞으로는 포인트가 쌓여요. 스탬프로 다 채운 혜택은 계속 받을 수 있어요.",
    toStamps:
      "앞으로는 스탬프가 쌓여요. 모은 포인트는 최소 사용 조건 없이 마지막 1P까지 쓸 수 있어요.",
  },
  overtaken: "그사이 규칙이 바뀌었어요. 지금 규칙: {{rule}}",
  history: {
    title: "바꾼 기록",
    converted: "남은 스탬프는 1개당 {{points}}로 전환",
    undone: "되돌림",
    undoneBy: "되돌림: {{by}}",
  },
  undo: {
    action: "되돌리기",
    offer: "잘못 바꿨다면 하루 안에 바꾼 기록에서 되돌릴 수 있어요.",
    title: "이전 규칙으로 되돌릴까요?",
    help: {
      stamp: "그사이 적립한 카드도 이전 기준으로 돌아가요. 이미 받은 혜택은 그대로예요.",
      point: "그사이 적립하거나 사용한 포인트는 그대로예요.",
    },
    conversion: "포인트로 바꾼 스탬프는, 그 포인트를 쓰지 않은 만큼 돌려드려요.",
    confirm: "규칙 되돌리기",
    done: "이전 규칙으로 되돌렸어요.",
  },
  confirmTitle: "적립 규칙을 바꿀까요?",
  confirm: "규칙 바꾸기",
  saved: "저장했어요. 다음 적립부터 새 규칙이에요.",
};
