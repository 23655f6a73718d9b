import { PHOTO_LIMITS } from "@student-deals/shared/rules/limits";
import { SaveFormat } from "expo-image-manipulator";

import { failWith } from "./photoProblems";
import { renderImage, shrinkTo } from "./renderImage";
import { onWhite } from "./transparency";

const QUALITIES = [0.8, 0.6, 0.35];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;
// A phone's screen is about 390 points wide, and a screenshot's text can be read down to about half of that.
const LEGIBLE_PX = 200;

const unreadable = () => failWith("unreadable");

export interface EncodedPhoto {
  uri: string;
  /** So long and narrow that shrinking it has blurred its text. */
  isTooLong: boolean;
}

/** Always re-encodes, so that the result is an upright JPEG whatever the camera wrote. */
export async function toUploadableJpeg(uri: string): Promise<EncodedPhoto> {
  const original = await renderImage(uri).catch(unreadable);
  const shrunk = await shrinkTo(original, PHOTO_LIMITS.longSidePx).catch(unreadable);
  const isTooLong = shrunk.width < original.width && Math.min(shrunk.width, shrunk.height) < LEGIBLE_PX;
  // A camera's picture holds tens of megabytes, which would otherwise wait for the garbage collector.
  original.release();
  const image = await onWhite(shrunk).catch(unreadable);
  for (const compress of QUALITIES) {
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress, base64: true })
      .catch(() => failWith("notSaved"));
    if ((saved.base64 ?? "").length * BYTES_PER_BASE64_CHARACTER <= PHOTO_LIMITS.bytes)
      return { uri: saved.uri, isTooLong };
  }
  return failWith("tooLarge");
}
