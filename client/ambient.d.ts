declare module "*.css";
declare module "*.png" {
  const asset: number;
  export default asset;
}

declare namespace NodeJS {
  interface ProcessEnv {
    APP_ID?: string;
    ANDROID_MAPS_API_KEY?: string;
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?: string;
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID?: string;
  }
}

// The build that needs none of Node's modules.
declare module "pngjs/browser" {
  export * from "pngjs";
}
