import { Platform, type View } from "react-native";

const CONTROLS = "a[href], button, input, textarea, [tabindex]";

export const canTakeFocus = (element: Element) =>
  !element.closest("[aria-hidden=true]") &&
  element.getClientRects().length > 0 &&
  !element.matches(":disabled");

/** What the Tab key stops at, in the document's order. */
export const tabStopsIn = (area: Element) =>
  [...area.querySelectorAll<HTMLElement>(CONTROLS)].filter(
    (control) => control.tabIndex >= 0 && canTakeFocus(control),
  );

/** Does nothing on a phone. */
export function focusInside(view: View | null): void {
  if (Platform.OS === "web" && view instanceof Element) tabStopsIn(view)[0]?.focus();
}

/** Does nothing on a phone. */
export function focusOn(control: View | null): void {
  if (Platform.OS === "web" && control instanceof HTMLElement) control.focus({ preventScroll: true });
}
