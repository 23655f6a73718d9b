/* eslint-disable @typescript-eslint/require-await -- async, to match the web twin */
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

// Found by name each time, since iOS moves the folder when the app is updated.
const filesNamed = (name: string) => Paths.document.list().filter((file) => file.name.startsWith(`${name}.`));

export async function discardDraftPhoto(name: string): Promise<void> {
  for (const file of filesNamed(name)) file.delete();
}

/**
 * Copies a photo out of the cache, which the system may empty at any time, and gives the copy's address.
 * The photo that it replaces goes only once the copy is whole.
 */
export async function keepDraftPhoto(name: string, uri: string): Promise<string> {
  const replaced = filesNamed(name);
  const copy = new File(Paths.document, `${name}.${randomUUID()}.jpg`);
  await new File(uri).copy(copy).catch((error: unknown) => {
    if (copy.exists) copy.delete();
    throw error;
  });
  for (const file of replaced) file.delete();
  return copy.uri;
}

export const openDraftPhoto = async (name: string): Promise<string | null> =>
  filesNamed(name)[0]?.uri ?? null;

export async function photoFormData(uri: string): Promise<FormData> {
  const form = new FormData();
  // React Native reads the file itself when a part is described this way.
  form.append("photo", { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);
  return form;
}
