import { fireEvent, render, screen } from "@testing-library/react-native";

import HardwareKeys from "./HardwareKeys";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

/** Edits as Android's field does: with no key events, and taking the app's value only in a pause. */
function heardFrom(strokes, keysPerPause) {
  const heard = [];
  const hear = (key) => heard.push(key);
  render(<HardwareKeys entry={{ press: hear, paste: hear }} />);
  const field = () => screen.getByTestId("hardware-keys", { includeHiddenElements: true });
  let text;
  strokes.forEach((stroke, index) => {
    const before = index % keysPerPause === 0 ? field().props.value : text;
    text = stroke === "erase" ? before.slice(0, -1) : before + stroke;
    if (text !== before) fireEvent.changeText(field(), text);
  });
  return heard;
}

test.each([1, 3, 11])("every key reaches the pad once, with a pause after each %i", (keys) => {
  const turn = ["1", "erase", "erase", "1", "1", "erase", "1", "010-0000-5678", "erase", "0"];
  const strokes = [...Array(40).fill("erase"), ...Array(40).fill(turn).flat()];
  expect(heardFrom(strokes, keys)).toEqual(strokes);
});

test("a key that the pad lacks does nothing", () => {
  expect(heardFrom([..."_a5-_ 6"], 1)).toEqual(["5", "6"]);
});
