import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimeInput } from "./DateTimeInput";

const chosen = new Date(2030, 0, 9, 20, 15);

test.each([
  ["date", "2030-01-07", "Jan 7, 2030", new Date(2030, 0, 7, 12), "2030-01-09"],
  ["time", "17:30", "5:30 PM", new Date(2001, 0, 15, 17, 30), "20:15"],
] as const)(
  "the system's own %s picker opens on the value and gives the choice",
  (mode, value, shown, opensOn, choice) => {
    const onChange = jest.fn();
    render(<DateTimeInput label="Ends" mode={mode} value={value} onChange={onChange} />);
    if (Platform.OS === "ios") {
      const picker = screen.getByLabelText("Ends");
      expect(picker.props).toMatchObject({ mode, date: opensOn.getTime() });
      fireEvent(picker, "change", { nativeEvent: { timestamp: chosen.getTime() } });
    } else {
      const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation();
      fireEvent.press(screen.getByRole("button", { name: `Ends: ${shown}` }));
      const [picker] = open.mock.lastCall;
      expect(picker).toMatchObject({ mode, value: opensOn });
      picker.onValueChange({}, chosen);
    }
    expect(onChange.mock.calls).toEqual([[choice]]);
  },
);
