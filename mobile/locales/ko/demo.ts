export default {
  title: "데모 둘러보기",
  ways: {
    customer: { title: "손님으로 보기", subtitle: "모아 둔 스탬프와 포인트가 있어요" },
    staff: { title: "직원으로 보기", subtitle: "스탬프를 찍어 주는 카페예요" },
    owner: { title: "사장님으로 보기", subtitle: "포인트와 웨이팅이 있는 고깃집이에요" },
    editor: { title: "에디터로 보기", subtitle: "추천 글을 쓰고 발행해요" },
  },
  phone: "테스트 폰",
  phoneHelp: "보낸 문자와 알림을 모두 보여 줘요",
  noMessages: "아직 온 메시지가 없어요",
  noMessagesHelp: "적립하거나 웨이팅을 걸면 여기에 바로 보여요.",
  openLink: "링크 열기",
};
