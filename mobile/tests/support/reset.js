import AsyncStorage from "@react-native-async-storage/async-storage";
import { useCooldowns } from "../../src/stores/cooldowns";
import { usePreferences } from "../../src/stores/preferences";
import { useSession } from "../../src/stores/session";
import { connectTo } from "./network";

/** A freshly installed app on a phone with no signal. */
export async function resetDevice() {
  connectTo();
  for (const store of [useSession, usePreferences, useCooldowns]) await store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
}
