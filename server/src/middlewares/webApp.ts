import { extname } from "node:path";

import { ENDPOINTS } from "@student-deals/shared/contracts/everyEndpoint";
import express, { type RequestHandler } from "express";

import type { Context } from "../context";
import { webPage } from "./webPage";

const HAS_CONTENT_HASH = /[.-][\da-f]{32}(@\dx)?\.\w+$/;
const API_FOLDERS = ENDPOINTS.flatMap(({ path }) => /^\/\w+\//.exec(path) ?? []);
const PACKED_TYPES: Partial<Record<string, string>> = {
  ".js": "text/javascript; charset=utf-8",
  ".css": "text/css; charset=utf-8",
  ".ttf": "font/ttf",
};
const FOR_GOOD = "public, max-age=31536000, immutable";

/** The build leaves a Brotli copy beside each large file, packed tighter than a request has time for. */
function packedCopies(webDir: string): RequestHandler {
  return (request, response, next) => {
    const { method, path } = request;
    const type = PACKED_TYPES[extname(path)];
    if (method !== "GET" || !type || !HAS_CONTENT_HASH.test(path) || !request.acceptsEncodings("br")) {
      next();
      return;
    }
    const headers = {
      "Content-Type": type,
      "Content-Encoding": "br",
      Vary: "Accept-Encoding",
      "Cache-Control": FOR_GOOD,
    };
    response.sendFile(`${path}.br`, { root: webDir, headers, acceptRanges: false }, (error?: Error) => {
      if (error && !response.headersSent) next();
    });
  };
}

/** The web build's files, and its one page for every address that the app routes by itself. */
export function webApp(context: Context): RequestHandler[] {
  const { webDir } = context;
  return [
    packedCopies(webDir),
    express.static(webDir, {
      redirect: false,
      setHeaders: (response, path) =>
        response.setHeader("Cache-Control", HAS_CONTENT_HASH.test(path) ? FOR_GOOD : "no-cache"),
    }),
    async (request, response, next) => {
      // A browser asks for HTML by name. A caller that takes anything gets JSON where the API lives.
      const isUnderApi = API_FOLDERS.some((folder) => request.path.startsWith(folder));
      const isPage =
        ["GET", "HEAD"].includes(request.method) &&
        !extname(request.path) &&
        !request.path.startsWith("/.well-known/") &&
        request.accepts(isUnderApi ? ["json", "html"] : ["html", "json"]) === "html";
      const page = isPage && (await webPage(context, request.path));
      if (page) response.set("Cache-Control", "no-cache").send(page);
      else next();
    },
  ];
}
