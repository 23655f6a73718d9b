import { accountApi } from "@student-deals/shared/contracts/account";
import { dealsApi } from "@student-deals/shared/contracts/deals";
import { findingApi } from "@student-deals/shared/contracts/finding";
import { marksApi } from "@student-deals/shared/contracts/marks";
import { moderationApi } from "@student-deals/shared/contracts/moderation";
import { restaurantsApi } from "@student-deals/shared/contracts/restaurants";
import { scoutsApi } from "@student-deals/shared/contracts/scouts";
import { serviceApi } from "@student-deals/shared/contracts/service";
import { Router } from "express";

import type { Context } from "../context";
import * as account from "../controllers/account";
import * as deals from "../controllers/deals";
import * as finding from "../controllers/finding";
import * as marks from "../controllers/marks";
import * as moderation from "../controllers/moderation";
import * as restaurants from "../controllers/restaurants";
import * as scouts from "../controllers/scouts";
import * as service from "../controllers/service";
import { limitByAddress } from "../middlewares/addressLimits";
import { anyone, inGoodStanding, moderator, signedIn, userOrDevice, voter } from "../middlewares/guards";
import { createMount } from "./mount";

export function apiRoutes(context: Context): Router {
  const router = Router();
  const mount = createMount(router, context);

  // These come first, or `/deals/:id` would take `/deals/pins`.
  mount(findingApi.sections, anyone, finding.sections);
  mount(findingApi.pins, anyone, finding.pins);
  mount(findingApi.leftOut, anyone, finding.leftOut);
  mount(findingApi.lookup, anyone, finding.lookup);
  mount(findingApi.area, anyone, finding.area);
  mount(findingApi.atRestaurant, anyone, finding.atRestaurant);
  mount(findingApi.places, anyone, finding.places);
  mount(findingApi.timeZone, signedIn, finding.timeZone);

  mount(dealsApi.read, anyone, deals.read);
  mount(dealsApi.post, inGoodStanding, deals.post);
  mount(dealsApi.settlePost, signedIn, deals.settle, limitByAddress(context, "uploads"));
  mount(dealsApi.edit, inGoodStanding, deals.edit);
  mount(dealsApi.end, inGoodStanding, deals.end);
  mount(dealsApi.delete, signedIn, deals.remove);
  mount(dealsApi.vote, voter, deals.vote);
  mount(dealsApi.uploadPhoto, inGoodStanding, deals.upload, limitByAddress(context, "uploads"));
  mount(dealsApi.photo, anyone, deals.photo);

  mount(marksApi.save, signedIn, marks.save);
  mount(marksApi.unsave, signedIn, marks.unsave);
  mount(marksApi.favorites, signedIn, marks.favorites);
  mount(marksApi.hide, userOrDevice, marks.hide, limitByAddress(context, "hides"));
  mount(marksApi.unhide, userOrDevice, marks.unhide);
  mount(marksApi.hides, userOrDevice, marks.hides);
  mount(marksApi.block, signedIn, marks.block);
  mount(marksApi.unblock, signedIn, marks.unblock);
  mount(marksApi.blocks, signedIn, marks.blocks);
  mount(marksApi.adoptGuest, signedIn, marks.adoptGuest);

  mount(accountApi.requestLink, anyone, account.requestLink, limitByAddress(context, "mails"));
  mount(accountApi.inspectLink, anyone, account.inspectLink);
  mount(accountApi.spendLink, anyone, account.spendLink);
  mount(accountApi.google, anyone, account.google);
  mount(accountApi.signOut, signedIn, account.signOut);
  mount(accountApi.read, signedIn, account.read);
  mount(accountApi.sync, signedIn, account.sync);
  mount(accountApi.celebrate, signedIn, account.celebrate);
  mount(accountApi.rename, inGoodStanding, account.rename);
  mount(accountApi.delete, signedIn, account.remove);
  mount(accountApi.stats, signedIn, account.stats);
  mount(accountApi.deals, signedIn, account.deals);
  mount(accountApi.points, signedIn, account.points);

  mount(scoutsApi.top, anyone, scouts.top);
  mount(scoutsApi.toCheck, signedIn, scouts.toCheck);
  mount(scoutsApi.updates, signedIn, scouts.updates);
  mount(scoutsApi.markUpdatesSeen, signedIn, scouts.markSeen);

  mount(restaurantsApi.correct, inGoodStanding, restaurants.correct);
  mount(restaurantsApi.merge, moderator, restaurants.merge);
  mount(restaurantsApi.ownClaim, signedIn, restaurants.ownClaim);
  mount(restaurantsApi.claims, moderator, restaurants.claims);
  mount(restaurantsApi.decideClaim, moderator, restaurants.decideClaim);

  mount(moderationApi.report, inGoodStanding, moderation.report);
  mount(moderationApi.appeal, inGoodStanding, moderation.appeal);
  mount(moderationApi.queue, moderator, moderation.queue);
  mount(moderationApi.reports, moderator, moderation.reports);
  mount(moderationApi.log, moderator, moderation.log);
  mount(moderationApi.act, moderator, moderation.act);
  mount(moderationApi.removedDeals, moderator, moderation.removedDeals);
  mount(moderationApi.restore, moderator, moderation.restore);
  mount(moderationApi.suspendedUsers, moderator, moderation.suspendedUsers);
  mount(moderationApi.unsuspend, moderator, moderation.unsuspend);

  mount(serviceApi.health, anyone, service.health);
  mount(serviceApi.settings, anyone, service.settings);
  mount(serviceApi.basemap, anyone, service.basemap);

  return router;
}
