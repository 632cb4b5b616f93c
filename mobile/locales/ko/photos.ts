export default {
  camera: "사진 찍기",
  gallery: "앨범에서 고르기",
  numbered: "사진 {{number}}",
  remove: "사진 {{number}} 삭제",
  moveForward: "사진 {{number}} 앞으로",
  tooMany: "사진은 {{count}}장까지 올릴 수 있어요. 나머지는 올리지 않았어요.",
  cameraDenied: "카메라 권한이 꺼져 있어요. 설정에서 허용하거나 앨범에서 골라 주세요.",
};
