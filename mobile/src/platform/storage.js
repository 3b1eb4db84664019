import AsyncStorage from "@react-native-async-storage/async-storage";

// Android binds each key of a call as an SQL variable, and old versions allow 999.
const KEYS_PER_READ = 500;

/** Text by key. A failed write rejects. `setMany` is not atomic on every platform. */
export const storage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),

  async getMany(keys) {
    const values = new Map();
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      const entries = await AsyncStorage.multiGet(keys.slice(start, start + KEYS_PER_READ));
      for (const [key, value] of entries) values.set(key, value);
    }
    return keys.map((key) => values.get(key) ?? null);
  },

  async setMany(entries) {
    if (entries.length) await AsyncStorage.multiSet(entries);
  },

  async removeMany(keys) {
    if (keys.length) await AsyncStorage.multiRemove(keys);
  },

  keys: async (prefix = "") => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort(),
};
