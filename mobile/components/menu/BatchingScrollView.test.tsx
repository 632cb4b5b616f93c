import { fireEvent, render, screen } from "@testing-library/react-native";

import BatchingScrollView from "./BatchingScrollView";

jest.useFakeTimers();

test("a list hears of a start or a turn at once, then of each screenful, and of the rest", () => {
  const told = [];
  const onMove = jest.fn();
  const onScroll = ({ nativeEvent }) => told.push(nativeEvent.contentOffset.y);
  render(<BatchingScrollView testID="list" {...{ onScroll, onMove }} />);
  for (const y of [10, 20, 30, 40, 40, 800, 810, 900, 890, 880, 870, 860, 100]) {
    fireEvent.scroll(screen.getByTestId("list"), { nativeEvent: { contentOffset: { y } } });
    jest.advanceTimersByTime(50);
  }
  expect(told).toEqual([10, 20, 30, 810, 890, 880, 870]);
  expect(onMove).toHaveBeenCalledTimes(13);
  jest.advanceTimersByTime(250);
  expect(told.slice(7)).toEqual([100]);
});
