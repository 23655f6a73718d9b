import type { View } from "react-native";

import { canTakeFocus, tabStopsIn } from "./focus";
import { rowOf, tabInScreenOrder } from "./listRows";

const MAX_FOCUS_HISTORY = 200;

interface Visit {
  control: HTMLElement;
  row: string | undefined;
}

/** Where the focus has been, latest first. */
let visits: Visit[] = [];
let isTabbing = false;
let lastKey = "";
let borrower: HTMLElement | undefined;

const isStillThere = ({ control, row }: Visit) =>
  canTakeFocus(control) && rowOf(control)?.dataset.row === row;

function isOnScreen({ control }: Visit) {
  const { top, right, bottom, left } = control.getBoundingClientRect();
  return bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
}

function noteVisit({ target }: FocusEvent) {
  if (!(target instanceof HTMLElement)) return;
  // A closing dialog hands the focus back to its opener, even if that now shows another row.
  const earlier = lastKey === "Tab" ? undefined : visits.find(({ control }) => control === target);
  const others = visits.filter(({ control }) => control !== target).slice(0, MAX_FOCUS_HISTORY);
  visits = [earlier ?? { control: target, row: rowOf(target)?.dataset.row }, ...others];
}

function stepBack() {
  const places = visits.filter((visit) => visit.control !== document.activeElement && isStillThere(visit));
  const earlier = places.find(isOnScreen) ?? places[0];
  (earlier?.control ?? tabStopsIn(document.body)[0])?.focus({ preventScroll: true });
}

function restoreFocus() {
  const [latest] = visits;
  const isDroppedByField = lastKey === "Enter" && document.activeElement === document.body;
  if (isDroppedByField || (latest && !isStillThere(latest))) stepBack();
}

function onKeyDown(event: KeyboardEvent) {
  lastKey = event.key;
  if (event.target === borrower && ["Tab", "Escape"].includes(event.key)) {
    event.preventDefault();
    borrower = undefined;
    stepBack();
  } else if (event.key === "Tab") {
    isTabbing = true;
    tabInScreenOrder(event);
  }
}

/**
 * For those who use the Tab key. When the focused control is removed, disabled or covered by another screen, the
 * focus goes to the last place that is still there, or else to the screen's first control. Returns how to stop.
 */
export function keepFocus() {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let frame = 0;
  const restoreFocusSoon = () => {
    cancelAnimationFrame(frame);
    if (isTabbing) frame = requestAnimationFrame(restoreFocus);
  };
  document.addEventListener("keydown", onKeyDown, options);
  document.addEventListener("pointerdown", () => (isTabbing = false), options);
  document.addEventListener("focusin", noteVisit, options);
  document.addEventListener("focusout", restoreFocusSoon, options);
  // Browsers differ on whether a control that goes away sends any event.
  const changes = new MutationObserver(restoreFocusSoon);
  changes.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ["class", "disabled", "data-row"],
  });
  return () => {
    listening.abort();
    changes.disconnect();
    cancelAnimationFrame(frame);
  };
}

/** For a control that would be gone before Tab could reach it. Tab or Escape gives the focus back. */
export function lendFocus(control: View | null): void {
  if (!isTabbing || !(control instanceof HTMLElement)) return;
  borrower = control;
  // After any closing dialog has moved the focus.
  requestAnimationFrame(() => control.focus());
}
