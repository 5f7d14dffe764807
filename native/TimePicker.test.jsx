import {
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import TimePicker from "./TimePicker";

const openNativeDialog = NativeModules.RNCTimePicker.open;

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
    openNativeDialog
      .mockResolvedValueOnce({ action: "dismissedAction" })
      .mockImplementationOnce(async ({ value }) => ({
        action: "timeSetAction",
        timestamp: atHalfPastTwo(value),
      }));
    openDialog();
    openDialog();

    await waitFor(() => expect(onChange.mock.calls).toEqual([["02:30"]]));
    const [{ value, is24Hour }] = openNativeDialog.mock.lastCall;
    expect([timeOf(value), is24Hour]).toEqual(["18:05", true]);
  });

  test("a dialog that fails to open is reported", async () => {
    const { onError } = showPicker();
    openNativeDialog.mockRejectedValueOnce(new Error("No activity"));
    openDialog();
    await waitFor(() => expect(onError).toHaveBeenCalled());
  });
}
