// The server hands out the web build itself; only Expo's development server stands elsewhere.
export const serverUrl = __DEV__ ? (process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:3000") : "";
