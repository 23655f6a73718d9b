import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimeInput } from "./DateTimeInput";

const value = new Date(2030, 0, 7, 17, 30);
const chosen = new Date(2030, 0, 9, 20, 15);

function show(mode: "time" | "datetime") {
  const onChange = jest.fn();
  render(<DateTimeInput label="Ends" mode={mode} value={value} onChange={onChange} />);
  return onChange;
}

if (Platform.OS === "ios") {
  test.each(["time", "datetime"] as const)("the system's own %s picker gives the choice", (mode) => {
    const onChange = show(mode);
    const picker = screen.getByLabelText("Ends");
    expect(picker.props).toMatchObject({ mode, date: value.getTime() });
    fireEvent(picker, "change", { nativeEvent: { timestamp: chosen.getTime() } });
    expect(onChange.mock.calls).toEqual([[chosen]]);
  });
} else {
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation();
  const lastOpened = () => open.mock.lastCall[0];

  test("a date is followed by a time on that day", () => {
    const onChange = show("datetime");
    fireEvent.press(screen.getByRole("button", { name: "Ends: Jan 7, 2030, 5:30 PM" }));
    expect(lastOpened()).toMatchObject({ mode: "date", value });
    const day = new Date(2030, 0, 9, 17, 30);
    lastOpened().onValueChange({}, day);
    expect(lastOpened()).toMatchObject({ mode: "time", value: day });
    lastOpened().onValueChange({}, chosen);
    expect(onChange.mock.calls).toEqual([[chosen]]);
  });

  test("a time needs no date", () => {
    show("time");
    fireEvent.press(screen.getByRole("button", { name: "Ends: 5:30 PM" }));
    expect(lastOpened()).toMatchObject({ mode: "time", value });
  });
}
