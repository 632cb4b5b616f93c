import { render, screen } from "@testing-library/react-native";

import ListCell from "./ListCell";

test("a size that arrives late goes to the cell's present row, or to none", () => {
  const [first, second] = [jest.fn(), jest.fn()];
  render(<ListCell testID="cell" onLayout={first} />);
  const report = screen.getByTestId("cell").props.onLayout;

  screen.rerender(<ListCell testID="cell" onLayout={second} />);
  report("recycled");
  screen.unmount();
  report("gone");
  expect([first.mock.calls, second.mock.calls]).toEqual([[], [["recycled"]]]);
});
