import { PHOTO_LIMITS } from "@student-deals/shared/rules/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

export type PhotoSource = "camera" | "library";

const QUALITIES = [0.8, 0.6, 0.35];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

function unreadable(): never {
  throw new Error(
    "That photo's format can't be read here. Most browsers can't open iPhone HEIC photos: choose a JPEG or PNG, or a screenshot of it.",
  );
}

/** Always re-encodes, so that the result is an upright JPEG whatever the camera wrote. */
async function toUploadableJpeg(uri: string): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync().catch(unreadable);
  const longSide = original.width >= original.height ? "width" : "height";
  const image =
    original[longSide] > PHOTO_LIMITS.longSidePx
      ? await ImageManipulator.manipulate(uri)
          .resize({ [longSide]: PHOTO_LIMITS.longSidePx })
          .renderAsync()
      : original;
  for (const compress of QUALITIES) {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if ((saved.base64 ?? "").length * BYTES_PER_BASE64_CHARACTER <= PHOTO_LIMITS.bytes) return saved.uri;
  }
  throw new Error("That photo is still over 2 MB after shrinking. Choose another.");
}

/** Null when the user backs out. Throws an error whose message is fit to show. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Error("The camera is switched off for this app. Allow it in Settings, or choose a photo.");
  }
  const launch = source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  // The picker itself refuses a file whose type the system does not know, as HEIC on Windows and Linux.
  const picked = (await launch({ mediaTypes: "images" }).catch(unreadable)).assets?.[0];
  return picked ? toUploadableJpeg(picked.uri) : null;
}
