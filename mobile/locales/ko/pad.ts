export default {
  label: "숫자 키패드",
  clear: "지우기",
  erase: "한 자리 지우기",
  phone: {
    paste: "붙여 넣은 내용이 휴대폰 번호가 아니에요.",
    tooLong: "숫자가 너무 많아요. 지우고 다시 입력해 주세요.",
  },
  won: { paste: "붙여 넣은 내용이 금액이 아니에요.", tooLong: "최대 {{most}}이에요." },
  pinProgress: "PIN {{total}}자리 중 {{typed}}자리 입력",
  privacy: "개인정보 수집·이용 안내",
};
