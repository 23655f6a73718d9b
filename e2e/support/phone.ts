import type { Page } from "playwright-core";

import { eventually, PATIENCE_MS } from "./eventually";

type Name = string | RegExp;

/** The app as a user meets it: by roles, labels and words on screen. A name in quotes must match whole. */
export function phoneShowing(page: Page) {
  const role = (kind: Parameters<Page["getByRole"]>[0]) => (name: Name) =>
    page.getByRole(kind, { name, exact: true });
  const [button, radio, chip] = [role("button"), role("radio"), role("checkbox")];
  // Profile's label also tells of new updates.
  const tab = (name: string) => role("tab")(new RegExp(`^${name}`));
  const text = (words: Name) => page.getByText(words, { exact: true }).filter({ visible: true });
  const field = (label: Name) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  const dialog = page.getByRole("dialog");
  const cards = page.getByTestId("deal-card").filter({ visible: true });
  const card = (title: string) => cards.filter({ has: page.getByText(title, { exact: true }) });
  const map = role("group")("Map");
  const markers = map.getByRole("button");
  const answer = (label: Name) => dialog.getByRole("button", { name: label, exact: true }).click();

  /** Headings (as "# Name") and deal titles, top to bottom. The list reuses its rows, so the page's order won't do. */
  const rows = () =>
    page
      .getByRole("heading", { level: 2 })
      .or(cards.getByRole("link"))
      .evaluateAll((elements) =>
        elements
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.ariaLabel?.split(", ")[0] ?? `# ${row.textContent}`),
      );
  /** Without the offer, which follows the colon. */
  const markerLabels = () =>
    markers.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel?.split(":")[0] ?? "").sort());

  async function scroll(by: number) {
    await page.mouse.move(150, 500);
    await page.mouse.wheel(0, by);
  }

  return {
    page,
    device: page.context(),
    button,
    tab,
    radio,
    chip,
    text,
    field,
    heading: role("heading"),
    dialog,
    cards,
    card,
    map,
    markers,
    pin: (restaurant: string) => map.getByRole("button", { name: `${restaurant},` }),
    sheet: role("region")("Deals at this pin"),
    toast: page.getByRole("status"),
    alerts: page.getByRole("alert"),
    offlineBanner: page.getByRole("alert").filter({ hasText: "Offline" }),
    search: role("searchbox")("Search deals or places"),
    rows,
    markerLabels,

    tap: (name: Name) => button(name).click(),
    openTab: (name: "Map" | "List" | "Post" | "Stash" | "Profile") => tab(name).click(),
    openDeal: (title: string) => card(title).getByRole("link").click(),
    back: () => button("Back").click(),
    /** Taps a button of the open dialog. */
    answer,
    async chooseFromMenu(title: string, choice: Name) {
      await button(`Options for ${title}`).click();
      await answer(choice);
    },
    async openSettings(row?: string) {
      await tab("Profile").click();
      await button("Settings").click();
      if (row) await button(row).click();
    },
    async choosePhoto(buffer: Buffer, name = "photo.jpg", mimeType = "image/jpeg") {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button("Library").click()]);
      await chooser.setFiles({ name, mimeType, buffer });
    },
    /** Drags a map, and rests before letting go so that it does not glide on. */
    async drag(x: number, y: number, rest = () => page.waitForTimeout(80)) {
      const box = (await map.last().boundingBox())!;
      const from = { x: box.x + box.width / 2 - x / 2, y: box.y + box.height / 2 - y / 2 + 60 };
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.mouse.move(from.x + x, from.y + y, { steps: 4 });
      await rest();
      await page.mouse.up();
    },
    scroll,
    /** Scrolls down until this deal's row is there, and gives every row that went by. */
    async scrollTo(title: string) {
      const seen = new Set<string>();
      await eventually(async () => {
        // Rows are found first and read after, so a list that is still drawing can give a mix of two moments.
        const shown = await rows();
        expect(await rows()).toEqual(shown);
        for (const row of shown) seen.add(row);
        // No further than the last deal seen, since turns of the wheel can outrun a slow list.
        if (!seen.has(title))
          await card(shown.findLast((row) => !row.startsWith("# "))!).evaluateAll(([last]) =>
            last?.scrollIntoView(),
          );
        expect(seen).toContain(title);
      }, 3 * PATIENCE_MS);
      return [...seen];
    },
    /** Switches to another app, and back. */
    leaveAndReturn: () =>
      page.evaluate(() => {
        for (const value of ["hidden", "visible"]) {
          Object.defineProperty(document, "visibilityState", { value, configurable: true });
          document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
        }
      }),
    /** Everything in the device's storage, as text. */
    stored: () => page.evaluate(() => JSON.stringify(localStorage)),

    seesRows: (...wanted: string[]) => eventually(async () => expect(await rows()).toEqual(wanted)),
    seesDeals: (...titles: string[]) =>
      eventually(async () => expect((await rows()).filter((row) => !row.startsWith("# "))).toEqual(titles)),
    seesMarkers: (...labels: string[]) =>
      eventually(async () => expect(await markerLabels()).toEqual(labels.sort())),
    seesPoints: (points: number) => expect(button(`${points.toLocaleString("en-US")} points`)).toBeVisible(),
  };
}

export type Phone = ReturnType<typeof phoneShowing>;
