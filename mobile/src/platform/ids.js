import { getRandomValues } from "expo-crypto";
import { v7 } from "uuid";

/** A version 7 uuid. Hermes has no `crypto`, and a plain-HTTP page no `randomUUID`, so the bytes are passed in. */
export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });
