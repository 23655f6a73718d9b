import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

/**
 * iOS keeps the keychain when the app is deleted, which would sign in whoever installs it next. So a secret counts
 * only while the app's own storage, which is deleted with it, holds something.
 */
export const secretStorage = {
  async getItem(key: string) {
    if ((await AsyncStorage.getAllKeys()).length === 0) await deleteItemAsync(key);
    return getItemAsync(key);
  },
  setItem: (key: string, value: string) =>
    Promise.all([AsyncStorage.setItem("installed", "true"), setItemAsync(key, value)]),
  removeItem: (key: string) => deleteItemAsync(key),
};
