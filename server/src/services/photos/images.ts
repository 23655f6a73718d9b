import { PHOTO_LIMITS } from "@student-deals/shared/rules/limits";
import pLimit from "p-limit";
import sharp from "sharp";

import { RequestError } from "../../errors";

// A baseline JPEG shrinks as it is read, but a progressive one is held whole in memory.
const MAX_MEGAPIXELS = { baseline: 50, progressive: 8 };
const THUMB_LONG_SIDE_PX = 400;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// No image is read twice, so libvips' cache would only hold memory.
sharp.cache(false);
// Photos above the size that the app sends take turns, so that many at once need no more memory than one.
const inTurn = pLimit(1);
// Sharp shares Node's four worker threads with compression and files, so every other answer would wait behind photos.
const fewAtOnce = pLimit(2);

export interface Renditions {
  full: Buffer;
  thumb: Buffer;
}

const badPhoto = (message: string) => new RequestError(400, "bad_photo", message, { field: "photo" });

function damaged(): never {
  throw badPhoto("That JPEG is damaged. Try another photo.");
}

/** Sharp writes no metadata unless it is asked to. Many phones' JPEGs raise harmless warnings. */
const fitInto = (jpeg: Buffer, side: number) =>
  fewAtOnce(() =>
    sharp(jpeg, { failOn: "error", autoOrient: true })
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      .jpeg({ quality: 80 })
      .toBuffer(),
  );

/** Checks an upload by its bytes, and makes upright copies with no metadata. */
export async function renderPhoto(bytes: Buffer): Promise<Renditions> {
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE))
    throw badPhoto("The photo must be a JPEG.");
  const { width, height, isProgressive } = await sharp(bytes, { failOn: "error", limitInputPixels: false })
    .metadata()
    .catch(damaged);
  const megapixels = MAX_MEGAPIXELS[isProgressive ? "progressive" : "baseline"];
  if (width * height > megapixels * 1e6) {
    throw new RequestError(413, "too_large", `The photo can have at most ${megapixels} megapixels.`, {
      field: "photo",
    });
  }
  const shrink = () => fitInto(bytes, PHOTO_LIMITS.longSidePx).catch(damaged);
  const full = await (Math.max(width, height) > PHOTO_LIMITS.longSidePx ? inTurn(shrink) : shrink());
  return { full, thumb: await fitInto(full, THUMB_LONG_SIDE_PX) };
}
