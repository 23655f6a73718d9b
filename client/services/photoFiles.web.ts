import { del, get, set } from "idb-keyval";

const DRAFT_KEY = "draft-photo";

const readBlob = async (uri: string) => (await fetch(uri)).blob();

export const discardDraftPhoto = () => del(DRAFT_KEY);

export const keepDraftPhoto = async (uri: string) => set(DRAFT_KEY, await readBlob(uri));

export async function openDraftPhoto(): Promise<string | null> {
  const photo = await get<Blob>(DRAFT_KEY);
  return photo ? URL.createObjectURL(photo) : null;
}

export async function photoFormData(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append("photo", await readBlob(uri), "photo.jpg");
  return form;
}
