import { resolve } from "node:path";

import { email } from "@student-deals/shared/contracts/fields";
import { listParameter } from "@student-deals/shared/contracts/parameters";
import { DEFAULT_APP_ID } from "@student-deals/shared/rules/appLinks";
import type { Point } from "@student-deals/shared/rules/geo";
import * as z from "zod";

const wholeNumber = (max: number) => {
  const message = `must be a whole number from 0 to ${max}`;
  return z.coerce.number(message).int(message).min(0, message).max(max, message);
};

const variables = z.object({
  NODE_ENV: z.string().optional(),
  PORT: wholeNumber(65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, normalize: true, abort: true, error: "must start with http:// or https://" })
    .refine(
      (url) => url === `${new URL(url).origin}/`,
      "must be a bare origin, such as https://deals.example.edu",
    )
    .transform((url) => new URL(url).origin)
    .optional(),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" }).optional(),
  MAIL_FROM: z
    .string()
    .regex(/^.*\S@\S.*$/, "must hold an email address")
    .optional(),
  GOOGLE_CLIENT_IDS: listParameter(z.array(z.string())).default([]),
  MODERATOR_EMAILS: listParameter(z.array(email)).default([]),
  STUDENT_EMAIL_DOMAINS: listParameter(
    z.array(
      z
        .string()
        .toLowerCase()
        .overwrite((domain) => domain.replace(/^@/, ""))
        .regex(z.regexes.domain, "must be domains with commas, such as berkeley.edu"),
    ),
  ).default([]),
  MAP_TILE_URL: z
    .url({ protocol: /^https?$/, abort: true, error: "must start with http:// or https://" })
    .regex(/^(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/, "must hold {z}, {x} and {y}")
    .optional(),
  CONTACT_EMAIL: email.optional(),
  APP_ID: z
    .string()
    .regex(/^[a-z][\w-]*(\.[\w-]+)+$/i, "must be the phone app's id, such as edu.example.deals")
    .default(DEFAULT_APP_ID),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, "must be ten capital letters and digits")
    .optional(),
  ANDROID_CERT_FINGERPRINTS: listParameter(
    z.array(
      z
        .string()
        .toUpperCase()
        .regex(
          /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
          "must be SHA-256 fingerprints: 32 pairs of hex digits, with colons",
        ),
    ),
  ).default([]),
  IP_RATE_LIMITS: z.enum(["on", "off"], "must be on or off").default("on"),
  TRUST_PROXY: wholeNumber(10).default(0),
});

const NEEDED_IN_PRODUCTION = ["DATABASE_URL", "SMTP_URL", "MAIL_FROM", "PUBLIC_URL"] as const;

const environment = variables.superRefine((values, check) => {
  const need = (name: keyof typeof values, when: string) => {
    if (!values[name]) check.addIssue({ code: "custom", path: [name], message: `is needed ${when}` });
  };
  if (values.NODE_ENV === "production") NEEDED_IN_PRODUCTION.forEach((name) => need(name, "in production"));
  else if (values.SMTP_URL) need("MAIL_FROM", "with SMTP_URL");
});

export interface Settings {
  production: boolean;
  port: number;
  host: string;
  /** Null means localhost, on the port that the server got. */
  publicUrl: string | null;
  dataDir: string;
  databaseUrl: string | null;
  smtpUrl: string | null;
  mailFrom: string;
  googleClientIds: string[];
  moderatorEmails: string[];
  /** Empty when any address may sign up as a student. */
  studentEmailDomains: string[];
  mapTileUrl: string | null;
  /** Where users can reach the operator. */
  contactEmail: string | null;
  /** These three name the phone app that may open this server's links. */
  appId: string;
  appleTeamId: string | null;
  androidFingerprints: string[];
  ipRateLimits: boolean;
  /** How many proxies stand in front of the server. */
  trustProxy: number;
  /** Turns on demo mode. No variable sets it. */
  demoCampus: (Point & { name: string }) | null;
}

/** A blank variable counts as unset. Throws an error that names each bad one. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `Bad setting ${String(path[0])}: ${message}`).join("\n"),
    );
  }
  return {
    production: data.NODE_ENV === "production",
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL ?? null,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL ?? null,
    smtpUrl: data.SMTP_URL ?? null,
    mailFrom: data.MAIL_FROM ?? "Student Deals <deals@localhost>",
    googleClientIds: data.GOOGLE_CLIENT_IDS,
    moderatorEmails: data.MODERATOR_EMAILS,
    studentEmailDomains: data.STUDENT_EMAIL_DOMAINS,
    mapTileUrl: data.MAP_TILE_URL ?? null,
    contactEmail: data.CONTACT_EMAIL ?? null,
    appId: data.APP_ID,
    appleTeamId: data.APPLE_TEAM_ID ?? null,
    androidFingerprints: data.ANDROID_CERT_FINGERPRINTS,
    ipRateLimits: data.IP_RATE_LIMITS === "on",
    trustProxy: data.TRUST_PROXY,
    demoCampus: null,
  };
}
