// Expectations that wait for the page. Await each: `await expect(page.getByText("Gone")).toBeVisible()`.
// `.not` waits too. For anything else, use `eventually`.
import { inspect } from "node:util";

import type { Locator, Page } from "playwright-core";

import { eventually } from "./eventually";

const includes = (text: string, wanted: string | RegExp) =>
  typeof wanted === "string" ? text.includes(wanted) : wanted.test(text);

function waitingMatcher<Subject, Seen, Wanted>(
  read: (subject: Subject) => Seen | Promise<Seen>,
  holds: (seen: Seen, wanted: Wanted) => boolean = (seen, wanted) => Object.is(seen, wanted ?? true),
) {
  return async function (this: jest.MatcherContext, subject: Subject, wanted: Wanted) {
    const failure = await eventually(async () => {
      const seen = await read(subject);
      if (holds(seen, wanted) === Boolean(this.isNot)) {
        throw new Error(`wanted ${this.isNot ? "not " : ""}${inspect(wanted ?? true)}, saw ${inspect(seen)}`);
      }
    }).catch((error: Error) => error);
    return { pass: !failure !== Boolean(this.isNot), message: () => `${subject}: ${failure?.message}` };
  };
}

// Screens that the router has left stay in the page, hidden, so only what shows is read.
const shown = (locator: Locator) => locator.filter({ visible: true });
const countShown = (locator: Locator) => shown(locator).count();
const texts = (locator: Locator) => shown(locator).allInnerTexts();

expect.extend({
  toBeVisible: waitingMatcher(async (locator: Locator) => (await countShown(locator)) > 0),
  toBeHidden: waitingMatcher(async (locator: Locator) => (await countShown(locator)) === 0),
  toHaveCount: waitingMatcher(countShown),
  toContainText: waitingMatcher(async (locator: Locator) => (await texts(locator)).join("\n"), includes),
  /** One text or pattern for each match, in order. */
  toHaveTexts: waitingMatcher(
    texts,
    (seen, wanted: (string | RegExp)[]) =>
      seen.length === wanted.length && seen.every((text, index) => includes(text, wanted[index])),
  ),
  toBeEnabled: waitingMatcher((locator: Locator) => shown(locator).isEnabled()),
  toBeDisabled: waitingMatcher((locator: Locator) => shown(locator).isDisabled()),
  toBeChecked: waitingMatcher((locator: Locator) => shown(locator).isChecked()),
  toHaveValue: waitingMatcher((locator: Locator) => shown(locator).inputValue()),
  toHavePath: waitingMatcher((page: Page) => new URL(page.url()).pathname),
});
