import type { ImageRef } from "expo-image-manipulator";

import { renderImage } from "./renderImage";

/** A canvas writes what is transparent as black in a JPEG. */
export const onWhite = (image: ImageRef): Promise<ImageRef> =>
  renderImage(image, (context) =>
    context.extent({ width: image.width, height: image.height, backgroundColor: "white" }),
  );
