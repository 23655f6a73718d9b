// Reasons to vote: deals to check, a monthly table, and word of what became of one's deals and votes.
import type { AreaFilters } from "@student-deals/shared/contracts/finding";
import type { DealUpdate, TopScout } from "@student-deals/shared/contracts/scouts";
import type { User } from "@student-deals/shared/contracts/shapes";
import { CAMPUS_LIST } from "@student-deals/shared/rules/campusList";
import type { Circle } from "@student-deals/shared/rules/geo";
import { PAGE_SIZES, WIDEST_SCOUT_MILES } from "@student-deals/shared/rules/limits";
import { levelFor, VOTE_PAY_GAP_MS } from "@student-deals/shared/rules/points";
import { eq, sql } from "drizzle-orm";

import type { Context } from "../context";
import { inlineNumber, subqueryFence } from "../db/planner";
import { users } from "../db/schema";
import { isoTime, onlyRow, queryRows, timeParam } from "../db/sql";
import { after } from "../services/clock";
import { timeZoneAt } from "../services/geography/timeZones";
import { boxAround, inCircle, positionInBox } from "./finding/geometry";
import { matchingListings } from "./finding/matching";
import { nearestRestaurants } from "./finding/nearest";
import { accountsSharingMailbox } from "./mailboxes";
import { readPageByTime } from "./paging";
import { type DealRecord, dealRecord, showDeal } from "./records";
import { asViewer, isBlocked, isNotHiddenOrBlocked, isReadable, type Viewer } from "./visibility";

const nearby = ({ lat, lng, radius }: Circle) => ({
  lat,
  lng,
  radius: radius === "all" ? WIDEST_SCOUT_MILES : radius,
});

/** One deal for each restaurant: that which has gone unconfirmed for longest. */
export async function listDealsToCheck({ db, clock }: Context, user: User, filters: AreaFilters) {
  if (user.suspended || user.role === "restaurant") return { deals: [] };
  const now = clock.now();
  const accounts = accountsSharingMailbox(user.id);
  const matches = matchingListings(asViewer(user), { ...filters, needsCheck: true, day: "today" }, now);
  const paying = sql`${matches} match where match.restaurant_id = restaurants.id and poster_id not in ${accounts}
    and not exists (select from votes where votes.deal_id = match.deal_id and user_id in ${accounts}
      and votes.created_at > ${timeParam(after(now, -VOTE_PAY_GAP_MS))})`;
  const nearest = nearestRestaurants({
    circle: nearby(filters),
    limit: PAGE_SIZES.toCheck,
    isMatch: sql`exists ${subqueryFence(sql`select from ${paying}`)}`,
    allMatches: null,
  });
  const longestUnconfirmed = sql`(select deal_id from ${paying}
    order by (select last_confirmed_at from deals where id = deal_id), deal_id limit 1)`;
  const rows = await queryRows<{ deal: DealRecord }>(
    db,
    sql`select ${dealRecord(longestUnconfirmed)} as deal from ${nearest} restaurants order by miles, id`,
  );
  return { deals: rows.map(({ deal }) => showDeal(deal, user, now)) };
}

/** The month is that of the area's own calendar. */
export async function listTopScouts({ db, clock }: Context, viewer: Viewer, area: Circle) {
  const circle = nearby(area);
  const restaurants = subqueryFence(sql`
    select id from restaurants where ${positionInBox(boxAround(circle, circle.radius))} and ${inCircle(circle)}`);
  const confirmations = subqueryFence(sql`
    select poster_id, user_id from deals join votes on votes.deal_id = deals.id
    where deals.restaurant_id = restaurants.id and not held and removed_by is distinct from 'moderator'
      and kind = 'still' and votes.created_at >= date_trunc('month', ${timeParam(clock.now())}, ${timeZoneAt(area)})`);
  const rows = await queryRows<Omit<TopScout, "level"> & { points: number }>(
    db,
    sql`select poster.id, poster.display_name as "displayName", poster.points,
        count(distinct voter.mailbox)::int as confirmations
      from ${restaurants} restaurants, lateral ${confirmations} confirmed
        join users poster on poster.id = confirmed.poster_id join users voter on voter.id = confirmed.user_id
      where poster.role = 'student' and poster.id <> ${CAMPUS_LIST.id}
        and poster.suspended_at is null and not ${isBlocked(viewer, sql`poster.id`)}
        and voter.suspended_at is null and voter.mailbox <> poster.mailbox
      group by poster.id order by confirmations desc, poster.created_at, poster.id
      limit ${inlineNumber(PAGE_SIZES.topScouts)}`,
  );
  return { scouts: rows.map(({ points, ...scout }) => ({ ...scout, level: levelFor(points).id })) };
}

/** Read from the deals, appeals and votes themselves. Each deal has only its latest. */
function updatesOf(user: User) {
  const viewer = asViewer(user);
  return sql`(
    select distinct on (deal_id) *,
      at > (select coalesce(updates_seen_at, '-infinity') from users where id = ${user.id}) as is_new
    from (
      select id as deal_id, case when removed_at is null then 'confirmed' else 'removed' end as kind,
        coalesce(removed_at, last_confirmed_at) as at
      from deals where poster_id = ${user.id} and (removed_at is not null or last_confirmed_at > created_at)
      union all select deal_id, 'reviewed', resolved_at from reports join deals on deals.id = deal_id
      where reporter_id = ${user.id} and reason = 'appeal' and resolved_at is not null
      union all select deal_id, 'voteReset', reset_at from votes join deals on deals.id = deal_id
      where user_id = ${user.id} and reset_at is not null and ${isReadable(viewer)}
        and ${isNotHiddenOrBlocked(viewer, sql`deals.id`, sql`deals.poster_id`)}) events
    order by deal_id, at desc, kind desc) updates`;
}

export async function countNewUpdates({ db }: Context, user: User) {
  const counted = sql`select count(*)::int from ${updatesOf(user)} where is_new`;
  return onlyRow(await queryRows<{ count: number }>(db, counted)).count;
}

export async function listUpdates({ db, clock }: Context, user: User, cursor?: string) {
  const { items, nextCursor } = await readPageByTime<Omit<DealUpdate, "deal"> & { deal: DealRecord }>(
    db,
    {
      item: sql`json_build_object('kind', kind, 'at', ${isoTime(sql`at`)}, 'deal', ${dealRecord(sql`updates.deal_id`)},
        'isNew', is_new)`,
      from: updatesOf(user),
      where: sql`true`,
      time: sql`at`,
      id: sql`updates.deal_id`,
    },
    cursor,
  );
  const now = clock.now();
  return {
    updates: items.map((update) => ({ ...update, deal: showDeal(update.deal, user, now) })),
    nextCursor,
  };
}

export async function markUpdatesSeen({ db, clock }: Context, user: User, upTo: Date) {
  const seenAt = new Date(Math.max(0, Math.min(upTo.getTime(), clock.now().getTime())));
  await db
    .update(users)
    .set({ updatesSeenAt: sql`greatest(updates_seen_at, ${timeParam(seenAt)})` })
    .where(eq(users.id, user.id));
}
