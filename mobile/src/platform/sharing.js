import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

/** Resolves to whether the text reached the clipboard. */
export const copyText = (text) => setStringAsync(text);

/** Most desktop browsers have no share sheet. */
export const canShareText = Platform.OS !== "web" || !!navigator.share;

export async function shareText(message) {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser reports a closed share sheet as an error.
    if (error.name !== "AbortError") throw error;
  }
}
