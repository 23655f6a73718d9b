import { extname } from "node:path";

import { ENDPOINTS } from "@student-deals/shared/contracts/everyEndpoint";
import express, { type RequestHandler } from "express";

const HAS_CONTENT_HASH = /[.-][\da-f]{32}(@\dx)?\.\w+$/;
const API_FOLDERS = ENDPOINTS.flatMap(({ path }) => /^\/\w+\//.exec(path) ?? []);

/** The web build's files, and its one page for every address that the app routes by itself. */
export function webApp(webDir: string): RequestHandler[] {
  return [
    express.static(webDir, {
      redirect: false,
      setHeaders: (response, path) =>
        response.setHeader(
          "Cache-Control",
          HAS_CONTENT_HASH.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
        ),
    }),
    (request, response, next) => {
      const isPage =
        ["GET", "HEAD"].includes(request.method) &&
        !extname(request.path) &&
        !API_FOLDERS.some((folder) => request.path.startsWith(folder)) &&
        request.accepts("html", "json") === "html";
      if (isPage) response.sendFile("index.html", { root: webDir, headers: { "Cache-Control": "no-cache" } });
      else next();
    },
  ];
}
