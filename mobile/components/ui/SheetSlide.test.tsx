import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import SheetSlide, { SlideArea } from "./SheetSlide";

// Other tests use the library's mock, which neither slides nor drags.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet"));
jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(2_000));

test("the phone's sheet stays after a short pull on its handle, and closes after a long one", async () => {
  const onClose = jest.fn();
  render(
    <SlideArea>
      <SheetSlide onClose={onClose}>
        <Text>된장찌개</Text>
      </SheetSlide>
    </SlideArea>,
  );
  const [area, content, handle] = screen.root.findAll(
    ({ type, props }) => type === "View" && props.onLayout,
  );
  const layOut = (view, height) =>
    fireEvent(view, "layout", { nativeEvent: { layout: { height } } });
  layOut(area, 800);
  layOut(content, 300);
  layOut(handle, 26);
  await settle();

  async function pull(translationY) {
    const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).pop().props;
    const at = (y) => ({ translationY: y, velocityY: 0, absoluteY: 480 + y });
    fireGestureHandler(gesture, [at(0), at(1), at(translationY), at(translationY)]);
    await settle();
  }
  await pull(30);
  expect(onClose).not.toHaveBeenCalled();
  await pull(250);
  expect(onClose).toHaveBeenCalledTimes(1);
});
