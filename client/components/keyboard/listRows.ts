import { Platform } from "react-native";

import { tabStopsIn } from "./focus";

/** Props for a row of a long list. Such a list reuses its elements, so these say what each one shows now. */
export const asListRow = (key: string) => Platform.OS === "web" && { dataSet: { row: key } };

export const rowOf = (control: Element) => control.closest<HTMLElement>("[data-row]");

const rowTop = (control: Element) => rowOf(control)?.getBoundingClientRect().top ?? 0;

/** Reused rows lie in the document in any order, so within a list Tab follows the screen instead. */
export function tabInScreenOrder(event: KeyboardEvent): void {
  const area = document.activeElement?.closest("[aria-modal]") ?? document.body;
  const stops = tabStopsIn(area);
  const lastInDocument = stops.at(-1);
  const inRows = stops.filter(rowOf).sort((a, b) => rowTop(a) - rowTop(b));
  stops.splice(stops.findIndex(rowOf), inRows.length, ...inRows);

  const index = stops.findIndex((stop) => stop === document.activeElement);
  const [current, next] = [stops[index], stops[index + (event.shiftKey ? -1 : 1)]];
  if (!current || !(rowOf(current) ?? rowOf(next ?? current))) return;
  if (next) {
    event.preventDefault();
    next.focus();
  } else {
    // From there the browser's own step leaves the page, instead of going round the rows again.
    lastInDocument?.focus({ preventScroll: true });
  }
}
