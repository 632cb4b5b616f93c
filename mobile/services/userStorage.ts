import AsyncStorage from "@react-native-async-storage/async-storage";

import { onSessionEnd } from "@/store/session";

const prefix = "user:";

async function namesStartingWith(start: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(prefix + start))
    .map((key) => key.slice(prefix.length));
}

/** Device storage for what belongs to whoever is signed in. It is emptied when they leave. */
export const userStorage = {
  getItem: (name: string) => AsyncStorage.getItem(prefix + name),
  setItem: (name: string, value: string) => AsyncStorage.setItem(prefix + name, value),
  removeItem: (name: string) => AsyncStorage.removeItem(prefix + name),
  namesStartingWith,
};

onSessionEnd(async () => {
  await Promise.all((await namesStartingWith("")).map(userStorage.removeItem));
});
