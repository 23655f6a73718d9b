import type { Deal } from "@student-deals/shared/contracts/shapes";
import { isOnNow, matchesDay } from "@student-deals/shared/rules/schedule";
import { statusAt } from "@student-deals/shared/rules/status";

/** On now, later today, another day, and last what is over. Otherwise the order is kept. */
export function todayFirst<Row extends { deal?: Deal }>(rows: Row[], now: number): Row[] {
  function rank({ deal }: Row) {
    if (!deal || statusAt(deal, now) !== "active") return 3;
    if (isOnNow(deal, deal.restaurant.timeZone, now)) return 0;
    return matchesDay(deal, "today", deal.restaurant.timeZone, now) ? 1 : 2;
  }
  return rows
    .map((row) => ({ row, rank: rank(row) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ row }) => row);
}
