/* eslint-disable @typescript-eslint/require-await -- async, to match the web twin */
import { File, Paths } from "expo-file-system";

// The picker's own file is in the cache, which the system may empty at any time.
const draftFile = () => new File(Paths.document, "draft-photo.jpg");

export async function discardDraftPhoto(): Promise<void> {
  const file = draftFile();
  if (file.exists) file.delete();
}

export async function keepDraftPhoto(uri: string): Promise<void> {
  await discardDraftPhoto();
  await new File(uri).copy(draftFile());
}

export async function openDraftPhoto(): Promise<string | null> {
  const file = draftFile();
  return file.exists ? file.uri : null;
}

export async function photoFormData(uri: string): Promise<FormData> {
  const form = new FormData();
  // React Native reads the file itself when a part is described this way.
  form.append("photo", { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);
  return form;
}
