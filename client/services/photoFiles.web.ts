import { del, get, set } from "idb-keyval";

const readBlob = async (uri: string) => (await fetch(uri)).blob();

export const discardDraftPhoto = (name: string) => del(name);

export async function keepDraftPhoto(name: string, uri: string): Promise<string> {
  await set(name, await readBlob(uri));
  return uri;
}

export async function openDraftPhoto(name: string): Promise<string | null> {
  const photo = await get<Blob>(name);
  return photo ? URL.createObjectURL(photo) : null;
}

export async function photoFormData(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append("photo", await readBlob(uri), "photo.jpg");
  return form;
}
