import { Platform } from "react-native";

const PHOTO_PROBLEMS = {
  unreadable:
    Platform.OS === "web"
      ? "That photo's format can't be read here. Most browsers can't open iPhone HEIC photos: choose a JPEG or PNG, or a screenshot of it."
      : "That picture can't be read. Choose another, or a screenshot of it.",
  notSaved: "The photo couldn't be saved on this device. Free some space and try again.",
  notFetched:
    "That photo couldn't be opened. If it is kept in the cloud, check your connection and try again.",
  tooLarge: "That photo is still over 2 MB after shrinking. Choose another.",
  cameraOff: "The camera is switched off for this app. Allow it in Settings, or choose a photo.",
  storageOff: "On this phone the camera also needs storage. Allow it in Settings, or choose a photo.",
  noCameraApp: "This phone has no camera app. Choose a photo instead.",
  camera: "The camera couldn't be used. Try again, or choose a photo.",
  library: "Your photos couldn't be opened. Try again, or use the camera.",
};

export type PhotoProblem = keyof typeof PHOTO_PROBLEMS;

/** Throws an error whose message is fit to show. */
export function failWith(problem: PhotoProblem): never {
  throw new Error(PHOTO_PROBLEMS[problem]);
}
