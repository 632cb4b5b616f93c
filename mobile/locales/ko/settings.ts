export default {
  title: "설정",
  channels: "알림 받기",
  channelsHelp: "켜 둔 것 중 위에서부터 하나로만 보내요. 알림함에는 항상 남아요.",
  channelsOff: "모두 끄면 입장 호출도 따로 알려 드릴 수 없어요.",
  language: "언어",
  followDevice: "기기 설정",
  permissions: "권한",
  permissionsHelp: "모두 선택 사항이고, 필요할 때만 요청해요.",
  permissionsInBrowser: "권한은 선택 사항이에요. 주소창의 사이트 설정에서 바꿀 수 있어요.",
  permission: {
    location: { title: "위치", subtitle: "가까운 매장과 쿠폰 찾기" },
    camera: { title: "카메라", subtitle: "리뷰와 매장 사진 찍기" },
    photos: { title: "사진", subtitle: "리뷰와 매장 사진 고르기" },
  },
  permissionState: { granted: "허용됨", denied: "꺼짐", undetermined: "요청 전" },
  account: "계정",
  signOut: "로그아웃",
  signOutTitle: "로그아웃할까요?",
  signOutHelp: "이 기기에 저장된 내용만 지워져요. 다시 로그인하면 카드는 그대로예요.",
  signOutUnsettled:
    "아직 결과를 확인하지 못한 요청이 있어요. 지금 로그아웃하면 처리되지 않을 수 있어요.",
};
