import type { DealViewer } from "@student-deals/shared/contracts/deals";
import type { User } from "@student-deals/shared/contracts/shapes";
import { sql } from "drizzle-orm";

import type { Context } from "../context";
import { intArrayParam, isoTime, queryRows } from "../db/sql";
import { notFound } from "../errors";
import { allowanceRecord } from "./allowances";
import { accountsSharingMailbox } from "./mailboxes";
import { type DealRecord, dealRecord, readDealPage, showDeal } from "./records";
import { mayCorrect } from "./restaurantCorrections";
import { isBlocked, isHidden, isReadable, isNotHiddenOrBlocked, type Viewer } from "./visibility";
import { paysAgainAt } from "./votes";

type ViewerRow = Omit<DealViewer, "earnsAt"> & { votedAt: string | null };

export async function readDeal({ db, clock }: Context, viewer: Viewer, dealId: number) {
  const { user } = viewer;
  const userId = user?.id ?? null;
  const now = clock.now();
  const [row] = await queryRows<ViewerRow & { deal: DealRecord }>(
    db,
    sql`select ${dealRecord(sql`deals.id`)} as deal,
        votes.kind as vote, votes.reset_at is not null as "voteWasReset",
        (select ${isoTime(sql`max(created_at)`)} from votes
          where deal_id = deals.id and user_id in ${accountsSharingMailbox(sql`${userId}`)}) as "votedAt",
        (poster_id = ${userId} and removed_by is not null and appealed_at is null) is true as "canAppeal",
        case when poster_id = ${userId} and appealed_at is not null then coalesce(
          (select 'open' from reports where deal_id = deals.id and reason = 'appeal' and state = 'open'),
          'decided') end as appeal,
        (select ${mayCorrect(user)} from restaurants where id = deals.restaurant_id) as "canCorrectRestaurant",
        ${user ? sql`${allowanceRecord(user.id, "votes", now)} ->> 'nextAt'` : sql`null`} as "nextVoteAt",
        exists (select from favorites f where f.user_id = ${userId} and f.deal_id = deals.id) as saved,
        ${isHidden(viewer, sql`deals.id`)} as hidden,
        ${isBlocked(viewer, sql`deals.poster_id`)} as blocked
      from deals left join votes on votes.deal_id = deals.id and votes.user_id = ${userId}
      where deals.id = ${dealId} and ${isReadable(viewer)}`,
  );
  if (!row) throw notFound("deal");
  const { deal, votedAt, ...viewerFields } = row;
  const paysAt = votedAt ? paysAgainAt(new Date(votedAt)) : now;
  return {
    deal: showDeal(deal, user, now),
    viewer: { ...viewerFields, earnsAt: paysAt > now ? paysAt.toISOString() : null },
  };
}

/** In the order asked for. */
export async function lookUpDeals({ db, clock }: Context, viewer: Viewer, ids: number[], withHidden = false) {
  const isShown = withHidden ? sql`true` : isNotHiddenOrBlocked(viewer, sql`deals.id`, sql`deals.poster_id`);
  const rows = await queryRows<{ deal: DealRecord }>(
    db,
    sql`select ${dealRecord(sql`deals.id`)} as deal from deals
      where deals.id = any(${intArrayParam(ids)}) and ${isReadable(viewer)} and ${isShown}
      order by array_position(${intArrayParam(ids)}, deals.id)`,
  );
  const now = clock.now();
  return { deals: rows.map(({ deal }) => showDeal(deal, viewer.user, now)) };
}

export function listOwnDeals(context: Context, user: User, cursor?: string) {
  const list = { from: sql`deals`, where: sql`deals.poster_id = ${user.id}`, time: sql`deals.created_at` };
  return readDealPage(context, user, list, cursor);
}
