import { scrypt } from "@noble/hashes/scrypt.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { Platform } from "react-native";
import { newId } from "./ids";

// As slow as a switch can bear. Hermes has no compiler, and takes about fifty times as long as a browser.
const COST = Platform.OS === "web" ? 2 ** 12 : 2 ** 9;

const hashOf = (pin, { salt, cost }) => bytesToHex(scrypt(pin, salt, { N: cost, r: 8, p: 1, dkLen: 32 }));

/** What is stored of a PIN: `{salt, cost, hash}`. */
export function hashPin(pin) {
  const recipe = { salt: newId(), cost: COST };
  return { ...recipe, hash: hashOf(pin, recipe) };
}

export const pinMatches = (pin, stored) => hashOf(pin, stored) === stored.hash;
