import Constants from "expo-constants";

// In development the server is taken to run on the computer that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";

export const serverUrl =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "") ?? `http://${developmentHost}:3000`;
