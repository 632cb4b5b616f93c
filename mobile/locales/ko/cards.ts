export default {
  grid: "스탬프 {{goal}}개 중 {{filled}}개",
};
