// Replaces expo-secure-store's native half, so that the library's own checks of keys and values run.
export const keychain = new Map<string, string>();

export const nativeSecureStore = {
  getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) => void keychain.set(key, value),
  deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
};
