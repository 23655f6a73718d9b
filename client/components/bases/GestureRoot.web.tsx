// The web needs no gesture root, and leaving it out keeps the gesture library out of the first download.
export { View as GestureRoot } from "react-native";
