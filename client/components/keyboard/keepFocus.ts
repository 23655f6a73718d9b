import type { View } from "react-native";

// A phone moves the focus between screens by itself.
export const keepFocus = () => () => {};
export const lendFocus: (control: View | null) => void = () => {};
