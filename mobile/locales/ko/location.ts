export default {
  turnOn: "위치 켜기",
  openSettings: "설정 열기",
  denied: "위치 권한이 꺼져 있어요. 설정에서 허용해 주세요.",
  deniedInBrowser: "위치 권한이 꺼져 있어요. 브라우저의 사이트 설정에서 허용해 주세요.",
  notHere: "매장 와이파이용 주소에서는 현재 위치를 쓸 수 없어요.",
  unavailable: "현재 위치를 찾지 못했어요. 기기의 위치 서비스를 확인해 주세요.",
};
