import type { OwnClaim } from "@student-deals/shared/contracts/restaurants";

/** Each state's pill, and what it means for the claimant. */
export const CLAIM_TEXTS = {
  pending: {
    pill: { text: "Not confirmed yet", tone: "warning", icon: "time-outline" },
    meaning:
      "You can post Official deals now. Once a moderator confirms your claim, you can also correct your details and end any deal here.",
  },
  confirmed: {
    pill: { text: "Confirmed", tone: "good", icon: "shield-checkmark-outline" },
    meaning: "You can post Official deals, correct your details, and end any deal here.",
  },
  disputed: {
    pill: { text: "Disputed", tone: "warning", icon: "git-compare-outline" },
    meaning: "Another account claimed this restaurant first. You can post once a moderator gives it to you.",
  },
  released: {
    pill: { text: "Released", tone: "bad", icon: "close-circle-outline" },
    meaning: "A moderator released your claim, so this account can't post for the restaurant.",
  },
} as const satisfies Record<OwnClaim["state"], unknown>;
