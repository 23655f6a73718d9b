/** The addresses that open in the phone app, by how they start. Google's web sign-in must stay in the browser. */
export const APP_LINK_PREFIXES = ["/deal/", "/sign-in/link"];

export const DEFAULT_APP_ID = "org.studentdeals.app";
