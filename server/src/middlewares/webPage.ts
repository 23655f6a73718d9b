// The app's one page, with what a reader that runs no JavaScript needs: a messaging app, or a store's review.
import { readFile } from "node:fs/promises";
import { join } from "node:path";

import type { Deal } from "@student-deals/shared/contracts/shapes";
import { ABOUT_SECTIONS, ABOUT_TITLE, contactText } from "@student-deals/shared/rules/aboutText";
import escapeHtml from "escape-html";

import type { Context } from "../context";
import { lookUpDeals } from "../models/deals";
import { validIds } from "../models/ids";

function previewTags({ id, title, description, restaurant, photoKey }: Deal, publicUrl: string): string {
  const properties = {
    type: "website",
    url: `${publicUrl}/deal/${id}`,
    title: `${title} at ${restaurant.name}`,
    description: description ?? restaurant.address,
    image: photoKey && `${publicUrl}/photos/${photoKey}`,
  };
  return Object.entries(properties)
    .map(([name, value]) => (value ? `<meta property="og:${name}" content="${escapeHtml(value)}" />` : ""))
    .join("");
}

/** Read as a guest, for whom a held deal does not exist. */
async function dealPreview(context: Context, path: string): Promise<string> {
  const ids = validIds(/^\/deal\/(\d+)\/?$/.exec(path)?.slice(1) ?? []);
  if (ids.length === 0) return "";
  try {
    const guest = { user: null, deviceId: null };
    const [deal] = (await lookUpDeals({ ...context, db: context.requestDb }, guest, ids)).deals;
    return deal?.status === "active" ? previewTags(deal, context.publicUrl) : "";
  } catch (error) {
    // The app must open without the database, to show what the device has.
    context.log.error({ err: error }, "A link preview failed");
    return "";
  }
}

function aboutText(contactEmail: string | null): string {
  const sections = Object.entries({
    ...(contactEmail && { Contact: contactText(contactEmail) }),
    ...ABOUT_SECTIONS,
  }).map(([heading, text]) => `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(text)}</p>`);
  return `<h1>${ABOUT_TITLE}</h1>${sections.join("")}`;
}

/** Undefined on a server that has no web build. */
export async function webPage(context: Context, path: string): Promise<string | undefined> {
  const page = await readFile(join(context.webDir, "index.html"), "utf8").catch(() => undefined);
  const preview = await dealPreview(context, path);
  const text = path === "/about" ? aboutText(context.settings.contactEmail) : "";
  // Functions, since a replacement string would give a title's `$&` a meaning.
  return page?.replace("</head>", (end) => preview + end).replace("</noscript>", (end) => text + end);
}
