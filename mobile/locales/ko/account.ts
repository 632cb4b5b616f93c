export default {
  delete: "계정 삭제",
  deleteTitle: "계정을 삭제할까요?",
  deleteHelp: "삭제하면 되돌릴 수 없어요.",
  confirm: "모두 삭제하기",
  effects: {
    number: "휴대폰 번호와 알림을 모두 지워요.",
    cards: "모든 매장의 스탬프, 포인트, 교환권, 쿠폰이 사라져요.",
    active: "웨이팅은 취소되고, 접수 전인 주문은 환불돼요.",
    reviews: "리뷰는 사진 없이, 누가 썼는지 알 수 없게 남아요.",
  },
  deleted: "삭제했어요",
  deletedHelp: "같은 번호로 다시 적립하거나 로그인하면 처음부터 시작해요.",
  fromLink: "내 정보 삭제",
  fromLinkTitle: "내 정보를 삭제할까요?",
  fromLinkNoTexts:
    "이 매장은 인증 문자를 보내지 않아요. 매장에 {{phone}} 번호의 인증번호를 요청해 주세요.",
  fromLinkHelp: "본인 확인을 위해 {{phone}} 번호로 인증번호를 보내요. 삭제하면 되돌릴 수 없어요.",
};
