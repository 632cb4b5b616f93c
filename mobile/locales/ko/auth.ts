export default {
  phoneTitle: "휴대폰 번호를 알려 주세요",
  phoneHelp: "매장에서 적립할 때 쓴 번호면 카드가 바로 보여요.",
  noTexts: "이 매장은 인증 문자를 보내지 않아요. 적립 카드는 직원에게 QR 코드로 받을 수 있어요.",
  sendCode: "인증번호 받기",
  haveCode: "인증번호가 이미 있어요",
  codeTitle: "인증번호를 입력해 주세요",
  codeSentTo: "{{phone}} 번호로 문자를 보냈어요. 5분 안에 입력해 주세요.",
  codeFor: "{{phone}} 번호로 발급받은 숫자 6자리예요.",
  code: "인증번호",
  resend: "인증번호 다시 받기",
  resendIn: "{{seconds}}초 뒤에 다시 받을 수 있어요",
};
