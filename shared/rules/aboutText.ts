import { SUSPENSION_KEPT_MS } from "./limits";
import { DAY_MS } from "./time";

export const KEPT_SUSPENSION_TEXT = `If an account is suspended, one thing is kept for ${SUSPENSION_KEPT_MS / DAY_MS} days after it is deleted: a keyed hash of its email address, so that signing up again doesn't lift the suspension.`;

export const ABOUT_TITLE = "Privacy and rules";

/** The app's About page by its headings. The server gives the same text to a reader without JavaScript. */
export const ABOUT_SECTIONS = {
  "Your location":
    "Searches send your position rounded to about a block. The server answers and forgets it: it is never stored, with your account or without. A new restaurant's position is public, so yours is used for one only when you tap “I'm at the restaurant”.",
  "What is stored":
    "With an account: your email, display name, deals and their photos, votes, points, Stash, hides, blocks and reports. Others see only your display name, level and deals, and in Top scouts how many people confirmed those. Moderators also see a restaurant account's email. As a guest: your Stash stays on this device, and your hides are kept under a random device id. Photos lose their metadata, such as where they were taken.",
  "Who else learns of you":
    "The mail service that sends your sign-in link learns your address. Google learns of a sign-in with Google. Whoever draws the map, which on a phone is Apple or Google, learns the area that it shows. There are no ads or analytics, and nothing is sold.",
  Leaving: `Delete account, in Settings, erases all that is stored at once. Your reports stay, without your name or note. Backups age out by themselves. ${KEPT_SUSPENSION_TEXT}`,
  "What you may post":
    "Real deals that you have seen, with a photo that you took or may share. No ads, no made-up offers, nothing hateful or explicit, and no photos of people who haven't agreed. You can report any deal and block its poster. Moderators review reports within 24 hours, and can remove deals and suspend accounts.",
  Credits:
    "Streets, campuses and the restaurants from them are © OpenStreetMap contributors (ODbL, openstreetmap.org/copyright). Cities and ZIP codes are from GeoNames (CC BY 4.0). Map outlines are from the US Census Bureau and Natural Earth. Time zones derive from OpenStreetMap (ODbL).",
};

export const contactText = (email: string) =>
  `For help, or with a question about your data or a deal, write to the people who run this app at ${email}.`;
