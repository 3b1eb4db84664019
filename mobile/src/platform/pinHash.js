import { pbkdf2 } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { newId } from "./ids";

const BYTES = 32;
// Hermes and a plain-HTTP page lack this, and must do the same work in JavaScript.
const subtle = globalThis.crypto?.subtle;
/** As slow as a switch can bear. */
const ITERATIONS = subtle ? 200_000 : 1000;

async function derive(pin, salt, iterations) {
  if (!subtle) return pbkdf2(sha256, pin, salt, { c: iterations, dkLen: BYTES });
  const key = await subtle.importKey("raw", pin, "PBKDF2", false, ["deriveBits"]);
  return new Uint8Array(await subtle.deriveBits({ name: "PBKDF2", hash: "SHA-256", salt, iterations }, key, BYTES * 8));
}

const hashOf = async (pin, { salt, iterations }) =>
  bytesToHex(await derive(utf8ToBytes(pin), utf8ToBytes(salt), iterations));

/** What is stored of a PIN: `{salt, iterations, hash}`. */
export async function hashPin(pin) {
  const recipe = { salt: newId(), iterations: ITERATIONS };
  return { ...recipe, hash: await hashOf(pin, recipe) };
}

export const pinMatches = async (pin, stored) => (await hashOf(pin, stored)) === stored.hash;
