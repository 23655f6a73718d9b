import { Buffer } from "buffer";
import { File, Paths } from "expo-file-system";
import { type ImageRef, SaveFormat } from "expo-image-manipulator";
import { PNG } from "pngjs/browser";

import { renderImage, shrinkTo } from "./renderImage";

const SAMPLE_PX = 100;
const OPAQUE = 255;
// pngjs blends onto white when it writes without alpha (colour type 2). No filter or compression keeps it quick.
const FLAT_PNG = { colorType: 2, filterType: 0, deflateLevel: 0 } as const;

async function readPixels(image: ImageRef) {
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  return PNG.sync.read(Buffer.from(await new File(uri).bytes()));
}

/**
 * Android writes what is transparent as black in a JPEG, and the manipulator can fill a background only on
 * the web. Doing it in JavaScript is slow, so a small sample decides whether it is needed.
 */
export async function onWhite(image: ImageRef): Promise<ImageRef> {
  const sample = await readPixels(await shrinkTo(image, SAMPLE_PX));
  if (sample.data.every((value, index) => index % 4 !== 3 || value === OPAQUE)) return image;
  const flat = new File(Paths.cache, `on-white-${Date.now()}.png`);
  flat.write(new Uint8Array(PNG.sync.write(await readPixels(image), { ...FLAT_PNG })));
  return renderImage(flat.uri);
}
