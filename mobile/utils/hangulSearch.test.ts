import { matcherFor } from "./hangulSearch";

const names = ["생삼겹살", "김치 찌개", "김치볶음밥", "사과 주스", "달걀찜", "Café Latte (ICE)"];

test.each([
  ["겹", ["생삼겹살"]],
  ["치찌", ["김치 찌개"]],
  ["ㄱㅊ", ["김치 찌개", "김치볶음밥"]],
  ["김ㅊㅂ", ["김치볶음밥"]],
  ["ㄳ", ["생삼겹살"]],
  ["삼겨", ["생삼겹살"]],
  ["삭", ["사과 주스"]],
  ["닭", ["달걀찜"]],
  ["겹".normalize("NFD"), ["생삼겹살"]],
  ["latte (i", ["Café Latte (ICE)"]],
  [".*", []],
  ["[\\", []],
  [" ", names],
])("%s finds %j", (typed, found) => {
  expect(names.filter(matcherFor(typed))).toEqual(found);
});
