import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { APP_NAME, palette } from "../../client/config";
import { ROOT } from "../run";

// Android crops a maskable icon, so that one is the picture with room around it.
const ICONS = [
  { name: "icon-192.png", source: "icon.png", size: 192, purpose: "any" },
  { name: "icon-512.png", source: "icon.png", size: 512, purpose: "any" },
  { name: "icon-maskable.png", source: "adaptive-icon.png", size: 512, purpose: "maskable" },
];

/** Lets the web app be added to a home screen, under the phone app's name and icon. */
export async function writeWebManifest(webDir: string) {
  const { default: sharp } = await import("sharp");
  for (const { name, source, size } of ICONS) {
    await sharp(join(ROOT, "client/assets", source))
      .resize(size)
      .flatten({ background: palette.brand })
      .png({ palette: true })
      .toFile(join(webDir, name));
  }
  const manifest = {
    name: APP_NAME,
    start_url: "/",
    display: "standalone",
    theme_color: palette.brand,
    background_color: palette.brand,
    icons: ICONS.map(({ name, size, purpose }) => ({
      src: `/${name}`,
      sizes: `${size}x${size}`,
      type: "image/png",
      purpose,
    })),
  };
  await writeFile(join(webDir, "manifest.webmanifest"), JSON.stringify(manifest));
}
