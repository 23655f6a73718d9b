import { QueryClientProvider } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { act, renderRouter } from "expo-router/testing-library";
import { createElement, useEffect } from "react";

import { mark } from "@/actions/marks";
import { timing } from "@/config";
import { useLiveDeals } from "@/hooks/deals/useLiveDeals";
import { useAreaFilters } from "@/hooks/finding/useAreaFilters";
import { useKnownDeals } from "@/hooks/finding/useKnownDeals";
import { usePins } from "@/hooks/finding/usePins";
import { useSections } from "@/hooks/finding/useSections";
import { useStash } from "@/hooks/marks/useMarkedDeals";
import { useBackgroundSync } from "@/hooks/useBackgroundSync";
import { openAccount } from "@/stores/account";
import { setFilter } from "@/stores/filters";
import { loadPersistedStores } from "@/stores/loadPersistedStores";
import { searchAround } from "@/stores/searchLocation";
import { closeApp, goTo, letAppCatchUp, settle, waitForPoll } from "@/testing/app";
import { fc } from "@/testing/fixtures";
import { network } from "@/testing/phone/network";
import { dealAt, seed } from "@/testing/server/seed";

import { idsOf } from "./deals";
import { queryClient } from "./queryClient";

const RUNS = 4;
const STEPS = 30;
const DISHES = ["Soup", "Tacos"];
const SCREENS = ["/", "/list", "/stash"];
const ACTIONS = [
  ...["mark", "mark", "mark", "undo", "undo", "markElsewhere"],
  ...["post", "recategorise", "end", "revive", "delete"],
  ...["toggleNetwork", "toggleNetwork", "restart", "check"],
];

const step = fc.record({
  action: fc.constantFrom(...ACTIONS),
  kind: fc.constantFrom("save", "hide", "block"),
  pick: fc.nat(999),
});
const runs = fc.sample(fc.array(fc.noBias(step), { minLength: STEPS, maxLength: STEPS }), RUNS);

/** The three tabs, reduced to their hooks. What each shows is noted here while it is the open one. */
let shown;
function routesAround(near) {
  const box = [near.lng - 1, near.lat - 1, near.lng + 1, near.lat + 1];
  const tab = (useShown) =>
    function Tab() {
      const now = useShown();
      const isFocused = useIsFocused();
      useEffect(() => void (isFocused && (shown = now)));
      return null;
    };
  function Running() {
    useBackgroundSync();
    return createElement(Tabs, { screenOptions: { headerShown: false }, tabBar: () => null });
  }
  return {
    _layout: () => createElement(QueryClientProvider, { client: queryClient }, createElement(Running)),
    index: tab(function useMap() {
      return usePins(useKnownDeals(), useAreaFilters(near), box)
        .points.map(({ name, count }) => `${name}: ${count}`)
        .sort();
    }),
    list: tab(function useList() {
      const { groups, polledIds } = useSections(useKnownDeals(), useAreaFilters(near));
      const rows = groups?.flatMap(({ deals }) => deals);
      useLiveDeals(idsOf(rows ?? []), polledIds);
      return rows?.map(({ title }) => title);
    }),
    stash: tab(function useSaved() {
      return useStash().rows?.map(({ deal, isMissing }) => (isMissing ? "No longer there" : deal?.title));
    }),
  };
}

const applied = (marks, { kind, id, on }) => {
  if (on && marks[kind].includes(id)) return marks;
  return { ...marks, [kind]: on ? [id, ...marks[kind]] : marks[kind].filter((other) => other !== id) };
};

const CALLS = {
  save: (id, on) => [on ? "put" : "delete", `/favorites/${id}`],
  hide: (id, on) => (on ? ["post", "/hides", { dealId: id }] : ["delete", `/hides/${id}`]),
  block: (id, on) => (on ? ["post", "/blocks", { userId: id }] : ["delete", `/blocks/${id}`]),
};

test.each(runs.map((steps, index) => [index, steps]))(
  "run %d agrees with the model",
  async (index, steps) => {
    const near = await seed.campus();
    const session = index % 4 === 3 ? undefined : await seed.session();
    const posters = [await seed.session(), await seed.session(), await seed.session()];

    // What the server has, and what it had when the device last heard from it.
    const server = { deals: [], marks: { save: [], hide: [], block: [] } };
    let heard;
    let unsent = [];
    const made = [];

    const isDeleted = (id) => server.deals.some((deal) => deal.id === id && deal.isDeleted);
    function connect() {
      for (const change of unsent)
        if (!change.on || !isDeleted(change.id)) server.marks = applied(server.marks, change);
      unsent = [];
      heard = structuredClone(server);
    }

    async function post(pick) {
      const [poster, place] = [posters[server.deals.length % 3], pick % 3];
      const title = `${DISHES[pick % 2]} ${server.deals.length}`;
      const [{ id }] = await seed.deals(
        [dealAt(near, `Place ${place}`, 10 * place, { title })],
        poster.token,
      );
      server.deals.unshift({ id, title, place, poster, category: "food", isLive: true, isDeleted: false });
    }

    async function check() {
      if (network.isUp) {
        await waitForPoll();
        connect();
      }
      const marks = unsent.reduce(applied, heard.marks);
      const isWanted = ({ id, poster }) => !marks.hide.includes(id) && !marks.block.includes(poster.user.id);
      const visible = heard.deals.filter((deal) => deal.isLive && !deal.isDeleted && isWanted(deal));
      const bySection = (deals) =>
        [...new Set(deals.map(({ place }) => place))].flatMap((place) =>
          deals.filter((deal) => deal.place === place).map(({ title }) => title),
        );

      await goTo("/");
      const counts = [0, 1, 2].map((place) => visible.filter((deal) => deal.place === place).length);
      expect(shown).toEqual(counts.flatMap((count, place) => (count > 0 ? `Place ${place}: ${count}` : [])));
      if (network.isUp) await letAppCatchUp();
      await goTo("/list");
      for (const [name, value, matches] of [
        ["q", undefined, () => true],
        ["q", "soup", ({ title }) => title.startsWith("Soup")],
        ["category", ["coffee"], ({ category }) => category === "coffee"],
      ]) {
        act(() => setFilter(name, value));
        await settle();
        expect(shown).toEqual(bySection(visible.filter(matches)));
        act(() => setFilter(name, undefined));
      }
      await goTo("/stash");
      const saved = marks.save.map((id) => heard.deals.find((deal) => deal.id === id));
      const rows = saved.filter((deal) => deal.isDeleted || isWanted(deal));
      expect(shown).toEqual(rows.map(({ title, isDeleted: gone }) => (gone ? "No longer there" : title)));
    }

    async function start(initialUrl: string) {
      await loadPersistedStores();
      renderRouter(routesAround(near), { initialUrl });
      await settle();
      await check();
    }

    async function markHere(change) {
      act(() => mark(change));
      await settle();
      // A guest's saves never leave the device.
      if (!session && change.kind === "save") heard.marks = server.marks = applied(server.marks, change);
      else unsent.push(change);
      if (network.isUp) {
        const { deals } = heard;
        connect();
        heard.deals = deals;
      }
    }

    for (const pick of [0, 1, 2, 3]) await post(pick);
    searchAround({ name: "Campus", ...near });
    if (session) openAccount(session);
    await start("/");

    for (const { action, kind: anyKind, pick } of steps) {
      const kind = !session && anyKind === "block" ? "hide" : anyKind;
      const among = (deals) =>
        deals
          .filter(({ isDeleted: gone }) => !gone)
          .at(pick % deals.filter(({ isDeleted: gone }) => !gone).length);
      const targetOf = (deal) => (kind === "block" ? deal.poster.user.id : deal.id);
      const deal = among(server.deals);
      const asPoster = (method, path, body?) =>
        seed.send(method, `/deals/${deal.id}${path}`, deal.poster.token, body);

      if (action === "mark" && among(heard.deals)) {
        made.push({ kind, id: targetOf(among(heard.deals)), on: true });
        await markHere(made.at(-1));
      } else if (action === "undo" && made.length > 0) {
        await markHere({ ...made.splice(pick % made.length, 1)[0], on: false });
      } else if (action === "toggleNetwork") {
        // Seeing every screen first makes it known what the device has heard.
        if (network.isUp) await check();
        // No screen shows hidden or blocked deals, so their changes come with the area's next renewal.
        if (network.isUp && server.marks.hide.length + server.marks.block.length > 0) {
          await goTo("/");
          await settle(timing.areaRefreshMs);
          await waitForPoll();
        }
        network.isUp = !network.isUp;
        await settle(3000);
        await check();
      } else if (action === "restart") {
        await letAppCatchUp();
        await closeApp();
        await start(SCREENS[pick % 3]);
      } else if (action === "check") {
        await check();
      } else if (action === "post" || !deal) {
        await post(pick);
      } else if (action === "markElsewhere" && session) {
        const change = { kind, id: targetOf(deal), on: !server.marks[kind].includes(targetOf(deal)) };
        const [method, path, body] = CALLS[kind](change.id, change.on);
        await seed.send(method, path, session.token, body ?? {});
        server.marks = applied(server.marks, change);
      } else if (action === "recategorise") {
        deal.category = deal.category === "food" ? "coffee" : "food";
        await asPoster("patch", "", { category: deal.category });
      } else if (action === "end" && deal.isLive) {
        deal.isLive = false;
        await asPoster("post", "/end", {});
      } else if (action === "revive") {
        deal.isLive = true;
        await asPoster("patch", "", { expiresAt: null });
      } else if (action === "delete") {
        deal.isDeleted = true;
        await asPoster("delete", "", {});
      }
    }
    await check();
  },
);
