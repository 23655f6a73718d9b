import { join } from "node:path";

import { ENDPOINTS, pathPattern } from "@student-deals/shared/contracts/everyEndpoint";
import { DAY_MS } from "@student-deals/shared/rules/time";

/** Lets the web app open offline. The app caches API answers itself, by account, so none is kept here. */
export async function writeServiceWorker(webDir: string) {
  const { generateSW } = await import("workbox-build");
  const { warnings } = await generateSW({
    globDirectory: webDir,
    globPatterns: ["**/*"],
    globIgnores: ["metadata.json"],
    // Otherwise a file with a hash in its name is downloaded a second time, and stored under another address,
    // where Chromium does not find the code that it compiled for it.
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    swDest: join(webDir, "sw.js"),
    navigateFallback: "/index.html",
    navigateFallbackDenylist: ENDPOINTS.map(pathPattern),
    runtimeCaching: [
      {
        urlPattern: /\/basemap\/\d+\/\d+\/\d+/,
        handler: "CacheFirst",
        options: {
          cacheName: "basemap",
          expiration: { maxEntries: 200, maxAgeSeconds: (30 * DAY_MS) / 1000, purgeOnQuotaError: true },
        },
      },
    ],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
