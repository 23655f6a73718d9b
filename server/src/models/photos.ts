import type { User } from "@student-deals/shared/contracts/shapes";
import { HOUR_MS } from "@student-deals/shared/rules/time";
import { and, eq, sql } from "drizzle-orm";

import type { Context } from "../context";
import { fileDeletions, uploads } from "../db/schema";
import { queryRows } from "../db/sql";
import type { Db } from "../db/types";
import { notFound, RequestError } from "../errors";
import { after } from "../services/clock";
import { renderPhoto } from "../services/photos/images";
import { isPhotoKey, newPhotoKey } from "../services/photos/photoStore";
import { checkAllowance, spendAllowance } from "./allowances";
import { scheduleDeletion } from "./fileDeletions";
import { writeAs } from "./transactions";
import { isPosterOrModerator } from "./visibility";

export async function uploadPhoto(context: Context, user: User, bytes: Buffer) {
  const { db, clock, photos } = context;
  // Checked early too, so that a refusal costs no decoding.
  await checkAllowance(db, user.id, "uploads", clock.now());
  const renditions = await renderPhoto(bytes);
  const photoKey = newPhotoKey();
  // The files are on disk before a row names them, and count as litter until one does.
  await scheduleDeletion(db, "photo", [photoKey], after(clock.now(), HOUR_MS));
  await photos.save(photoKey, renditions);
  await writeAs(context, user, async (tx, now) => {
    await spendAllowance(tx, user.id, "uploads", now);
    await tx.delete(fileDeletions).where(eq(fileDeletions.name, photoKey));
    await tx.insert(uploads).values({ photoKey, userId: user.id, createdAt: now });
  });
  return { photoKey };
}

/** An upload is good for one deal, by its uploader. */
export async function claimUpload(tx: Db, user: User, photoKey: string) {
  const own = and(eq(uploads.photoKey, photoKey), eq(uploads.userId, user.id));
  const claimed = isPhotoKey(photoKey) ? await tx.delete(uploads).where(own).returning() : [];
  if (claimed.length > 0) return;
  throw new RequestError(400, "unknown_photo", "That photo is no longer available. Add it again.", {
    field: "photoKey",
  });
}

/** Throws unless the user may see the photo, and tells whether others may not. */
export async function checkPhotoAccess({ db }: Context, user: User | null, photoKey: string) {
  if (!isPhotoKey(photoKey)) throw notFound("photo");
  const [photo] = await queryRows<{ posterId: string | null; restricted: boolean }>(
    db,
    sql`select poster_id as "posterId", held or removed_by is not distinct from 'moderator' as restricted
      from deals where photo_key = ${photoKey}
      union all select user_id, false from uploads where photo_key = ${photoKey}
      union all select null, true from reports
        where reported_deal is not null and reported_deal ->> 'photoKey' = ${photoKey}
      order by 1 nulls last limit 1`,
  );
  if (!photo || (photo.restricted && !isPosterOrModerator(user, photo.posterId))) throw notFound("photo");
  return { restricted: photo.restricted };
}
