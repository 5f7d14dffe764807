import {
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { Platform } from "react-native";
import TimePicker from "./TimePicker";

const mockOpenDialog = jest.fn();

jest.mock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
  const registry = jest.requireActual(
    "react-native/Libraries/TurboModule/TurboModuleRegistry",
  );
  return {
    ...registry,
    getEnforcing: (name) =>
      name.endsWith("Picker")
        ? { open: (options) => mockOpenDialog(options) }
        : registry.getEnforcing(name),
  };
});

function showPicker() {
  const handlers = { onChange: jest.fn(), onError: jest.fn() };
  render(<TimePicker label="Starts" value="18:05" {...handlers} />);
  return handlers;
}

const timeOf = (timestamp) => new Date(timestamp).toTimeString().slice(0, 5);
const atHalfPastTwo = (timestamp) => new Date(timestamp).setHours(2, 30);

if (Platform.OS === "ios") {
  test("the picker shows the time and reports a new one", () => {
    const { onChange } = showPicker();
    const picker = screen.getByLabelText("Starts");
    expect(timeOf(picker.props.date)).toBe("18:05");

    const timestamp = atHalfPastTwo(picker.props.date);
    fireEvent(picker, "change", { nativeEvent: { timestamp } });
    expect(onChange).toHaveBeenCalledWith("02:30");
  });
} else {
  const openDialog = () =>
    fireEvent.press(screen.getByRole("button", { name: "Starts, 18:05" }));

  test("the dialog opens at the time, and only OK reports a new one", async () => {
    const { onChange } = showPicker();
    mockOpenDialog
      .mockResolvedValueOnce({ action: "dismissedAction" })
      .mockImplementationOnce(async ({ value }) => ({
        action: "timeSetAction",
        timestamp: atHalfPastTwo(value),
      }));
    openDialog();
    openDialog();

    await waitFor(() => expect(onChange.mock.calls).toEqual([["02:30"]]));
    const [{ value, is24Hour }] = mockOpenDialog.mock.lastCall;
    expect([timeOf(value), is24Hour]).toEqual(["18:05", true]);
  });

  test("a dialog that fails to open is reported", async () => {
    const { onError } = showPicker();
    mockOpenDialog.mockRejectedValueOnce(new Error("No activity"));
    openDialog();
    await waitFor(() => expect(onError).toHaveBeenCalled());
  });
}
