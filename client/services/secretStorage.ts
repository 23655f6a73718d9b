import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

export const secretStorage = {
  getItem: (key: string) => getItemAsync(key),
  setItem: (key: string, value: string) => setItemAsync(key, value),
  removeItem: (key: string) => deleteItemAsync(key),
};
