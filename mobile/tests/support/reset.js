import AsyncStorage from "@react-native-async-storage/async-storage";
import { useCooldowns } from "../../src/stores/cooldowns";
import { closeEngine, openEngines } from "../../src/stores/engines";
import { usePreferences } from "../../src/stores/preferences";
import { useSeenReviews } from "../../src/stores/seenReviews";
import { useSession } from "../../src/stores/session";
import { connectTo } from "./network";

/** A freshly installed app on a phone with no signal. */
export async function resetDevice() {
  connectTo();
  await Promise.all(openEngines().map(closeEngine));
  for (const store of [useSession, usePreferences, useCooldowns, useSeenReviews])
    await store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
}
