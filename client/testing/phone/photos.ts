import { writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import * as ImagePicker from "expo-image-picker";
import sharp from "sharp";

import { openDraftPhoto } from "@/services/photoFiles";
import { photoName } from "@/stores/draft";

import { press } from "../app";
import { newCacheFile } from "./files";

export const picture = (width = 300, height = 200, background = "orange") =>
  sharp({ create: { width, height, channels: 4, background } });

/** The picker's answer for an image. */
export async function picked(image: sharp.Sharp) {
  const uri = newCacheFile("photo");
  writeFileSync(fileURLToPath(uri), await image.toBuffer());
  return { assets: [{ uri }] };
}

export async function choosePhoto(image = picture().png()) {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(await picked(image));
  await press("Library");
}

export async function keptPhoto() {
  const uri = await openDraftPhoto(photoName());
  return uri && sharp(fileURLToPath(uri));
}
