// Keeps the deal store across restarts. Android cannot read back a value over 2 MB, so it takes several keys.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Deal, deal as dealShape, restaurant } from "@student-deals/shared/contracts/shapes";

import { type CopiedArea, isInArea, type StoredDeals, upgradeDeals, useDealStore } from "./deals";
import { currentMarks, idsToKeep } from "./marks";

/** Changes by itself when deals gain a field. */
const VERSION = [dealShape, restaurant].flatMap(({ shape }) => Object.keys(shape)).join();
/** At 5 KB, the largest deal there can be, a key stays under 2 MB. */
const DEALS_PER_KEY = 300;
const KEYS = Array.from({ length: 8 }, (_, index) => `deals.${index}`);
const WRITE_DELAY_MS = 250;

interface Header {
  version: string;
  area: CopiedArea | null;
  missing: [string, string | null][];
}

/** Marked deals come first, then the area's, then the latest seen elsewhere. */
function dealsWorthKeeping({ deals, area }: StoredDeals, marked: Set<string>): Deal[] {
  const rank = (deal: Deal) =>
    marked.has(deal.id) ? 0 : isInArea(deal.restaurant, area) && deal.status === "active" ? 1 : 2;
  const all = [...deals.values()];
  const room = KEYS.length * DEALS_PER_KEY;
  if (all.length <= room) return all;
  const kept = new Set([...all].sort((a, b) => rank(b) - rank(a)).slice(-room));
  return all.filter((deal) => kept.has(deal));
}

export async function writeDeals(): Promise<void> {
  const state = useDealStore.getState();
  const marked = new Set(idsToKeep(currentMarks()));
  const deals = dealsWorthKeeping(state, marked);
  const missing = [...state.missing].filter(([id]) => marked.has(id));
  const parts = KEYS.map((key, index): [string, string] => [
    key,
    JSON.stringify(deals.slice(index * DEALS_PER_KEY, (index + 1) * DEALS_PER_KEY)),
  ]);
  const header: Header = { version: VERSION, area: state.area, missing };
  await AsyncStorage.multiSet([["deals", JSON.stringify(header)], ...parts]);
}

export async function loadDeals(): Promise<void> {
  const [first, ...parts] = await AsyncStorage.multiGet(["deals", ...KEYS]);
  if (!first?.[1]) return;
  const { version, area, missing } = JSON.parse(first[1]) as Header;
  const stored = parts.flatMap(([, part]) => JSON.parse(part ?? "[]") as Deal[]);
  const deals = version === VERSION ? stored : upgradeDeals(stored);
  useDealStore.setState({
    deals: new Map(deals.map((deal) => [deal.id, deal])),
    missing: new Map(missing),
    area,
  });
}

/** Writes shortly after each change, until the returned function is called. */
export function keepDealsStored(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function write() {
    clearTimeout(timer);
    timer = undefined;
    // With the storage full, the last copy stays and the app works on from memory.
    writeDeals().catch(() => undefined);
  }
  const unsubscribe = useDealStore.subscribe(() => (timer ??= setTimeout(write, WRITE_DELAY_MS)));
  return () => {
    unsubscribe();
    if (timer) write();
  };
}
