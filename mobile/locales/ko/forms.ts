export default {
  checkFields: "빨갛게 표시된 칸을 확인해 주세요.",
  clash: {
    title: "그사이 다른 곳에서 바꿨어요",
    help: "아직 저장하지 않았어요. 어느 쪽을 남길지 골라 주세요.",
    theirs: "지금 저장된 내용",
    mine: "내가 고친 내용",
    blank: "(비어 있음)",
    keepTheirs: "저장된 내용 그대로 두기",
    saveMine: "내가 고친 내용으로 저장",
  },
};
