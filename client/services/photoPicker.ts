import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { failWith, type PhotoProblem } from "./photoProblems";

export type PhotoSource = "camera" | "library";

/** By the picker's error codes, which it derives from the names of its native exception classes. */
const PROBLEMS: Record<string, PhotoProblem> = {
  ERR_MISSING_CAMERA_PERMISSION: "cameraOff",
  // The camera is allowed by then, so what was refused is the storage that it needs up to Android 9.
  ERR_USER_REJECTED_PERMISSIONS: "storageOff",
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: "noCameraApp",
  ERR_FAILED_TO_READ_FILE: "notFetched",
  ERR_FAILED_TO_READ_IMAGE: "notFetched",
  ERR_FAILED_TO_READ_IMAGE_DATA: "notFetched",
  ERR_FAILED_TO_CREATE_FILE: "notSaved",
  ERR_FAILED_TO_WRITE_FILE: "notSaved",
  ERR_FAILED_TO_WRITE_IMAGE: "notSaved",
};

function problemOf(error: unknown, source: PhotoSource): PhotoProblem {
  // A browser's picker fails only on a file whose type the system does not know, as HEIC on Windows.
  if (Platform.OS === "web") return "unreadable";
  return (error instanceof Error && "code" in error && PROBLEMS[String(error.code)]) || source;
}

/** The picture's address, or null when the user backs out. Throws an error whose message is fit to show. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    failWith("cameraOff");
  const launch = source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: "images" }).catch((error: unknown) =>
    failWith(problemOf(error, source)),
  );
  return assets?.[0]?.uri ?? null;
}

/** Android may close the app while the camera is open. This gives, once, the photo that was then taken. */
export async function recoverPhoto(): Promise<string | null> {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return (result && "assets" in result && result.assets?.[0]?.uri) || null;
}
