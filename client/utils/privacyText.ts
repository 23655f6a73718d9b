import { SUSPENSION_KEPT_MS } from "@student-deals/shared/rules/limits";

import { durationText } from "./timeText";

export const KEPT_SUSPENSION_TEXT = `If an account is suspended, one thing is kept for ${durationText(SUSPENSION_KEPT_MS)} after it is deleted: a keyed hash of its email address, so that signing up again doesn't lift the suspension.`;
