import { layOutDays } from "@gloaming/modules/sd-card";
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from "@testing-library/react-native";
import { useLayoutEffect } from "react";
import { Text } from "react-native";
import Animated from "react-native-reanimated";
import { measureGrid } from "./metrics";
import useDragSelect from "./useDragSelect";
import useGridScroll from "./useGridScroll";

const VIEW_HEIGHT = 600;
const metrics = measureGrid(390);
const files = Array.from({ length: 90 }, (_, key) => ({ key }));
const layout = layOutDays([{ files }], metrics);

jest.useFakeTimers();

function Grid({ headerHeight }) {
  const [ref, scroll] = useGridScroll({
    layout,
    headerHeight,
    viewHeight: VIEW_HEIGHT,
  });
  return (
    <Animated.ScrollView ref={ref} testID="grid" onScroll={scroll.onScroll}>
      <Text>Top row {layout.rowIndexAt(scroll.rowTop)}</Text>
    </Animated.ScrollView>
  );
}

test("the top row is recomputed when the header shrinks", () => {
  render(<Grid headerHeight={300} />);
  const contentOffset = { y: 300 + layout.row(5).top };
  fireEvent.scroll(screen.getByTestId("grid"), {
    nativeEvent: { contentOffset },
  });

  screen.rerender(<Grid headerHeight={300 - 2 * metrics.rowHeight} />);

  expect(screen.getByText("Top row 7")).toBeOnTheScreen();
});

test("auto-scroll stops in the commit that ends a drag", () => {
  const scroll = {
    headerHeight: 0,
    viewHeight: VIEW_HEIGHT,
    getOffset: () => 0,
    scrollTo: jest.fn(),
  };
  const selection = { keys: null, replace: () => {} };
  const { result } = renderHook(() => {
    const drag = useDragSelect({ layout, metrics, scroll, selection });
    // Runs timers between a commit and its passive effects, as a phone's event loop can.
    useLayoutEffect(() => {
      if (!drag.isDragging) jest.runOnlyPendingTimers();
    });
    return drag.gesture.handlers;
  });
  act(() => result.current.onStart({ x: 50, y: 100 }));
  act(() => result.current.onUpdate({ x: 50, y: VIEW_HEIGHT }));
  act(() => jest.runOnlyPendingTimers());

  act(() => result.current.onFinalize());

  expect(scroll.scrollTo).toHaveBeenCalledTimes(1);
});
