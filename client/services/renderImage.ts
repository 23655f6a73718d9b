import { ImageManipulator, type ImageManipulatorContext, type ImageRef } from "expo-image-manipulator";

/** Renders a picture upright, after any changes. The context holds the pixels too, so it is let go at once. */
export function renderImage(
  source: string | ImageRef,
  change = (context: ImageManipulatorContext) => context,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  return change(context)
    .renderAsync()
    .finally(() => context.release());
}

/** A copy whose long side is at most that. Both sides are given, or iOS would draw to a fraction of a pixel. */
export function shrinkTo(image: ImageRef, longSidePx: number): Promise<ImageRef> {
  const scale = longSidePx / Math.max(image.width, image.height);
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return renderImage(image, (context) =>
    scale < 1 ? context.resize({ width: scaled(image.width), height: scaled(image.height) }) : context,
  );
}
