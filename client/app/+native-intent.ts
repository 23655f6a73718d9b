/** Google's sign-in comes back as a link, which is expo-auth-session's to read and no screen of ours. */
export const redirectSystemPath = ({ path }: { path: string }) =>
  path.includes("oauthredirect") ? null : path;
