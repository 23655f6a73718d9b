import type { Radius } from "@student-deals/shared/rules/geo";

import type { SignInValues } from "@/utils/signInForm";

import { persistedStore } from "./persistedStore";

interface Preferences {
  defaultRadius: Radius;
  /** Leaves out deals that are only alcohol, wherever a hide applies. */
  hideAlcohol: boolean;
  noticesOn: boolean;
  /** When each expiry notice was, or will be, raised. */
  noticeTimes: Record<string, number>;
  /** Stored, because the sign-in link may open in a new tab or after a restart. */
  afterSignIn: string;
  /** The sign-in form as it was last sent, and when, while its mail is awaited. */
  signInAttempt: { values: SignInValues; mailedAt: number | null } | null;
}

export const usePreferences = persistedStore<Preferences>("preferences", {
  defaultRadius: 5,
  hideAlcohol: false,
  noticesOn: false,
  noticeTimes: {},
  afterSignIn: "/",
  signInAttempt: null,
});
