export default {
  title: "알림",
  withUnread: "알림, 안 읽은 알림 {{count}}개",
  new: "새 알림",
  empty: "아직 알림이 없어요",
  emptyHelp: "적립, 웨이팅, 주문 소식이 여기에 모여요.",
  kinds: { earn: "적립", wait: "웨이팅", order: "주문" },
  channels: { push: "앱 푸시", messenger: "알림톡", sms: "문자" },
};
