import "./platform/pluralRules";
import { createInstance } from "i18next";
import en from "./locales/en";

function reportMissingKey(languages, namespace, key) {
  const message = `Missing text key: ${key}`;
  if (process.env.NODE_ENV === "test") throw new Error(message);
  console.error(message);
}

export const i18n = createInstance();

i18n.init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows text as text, so escaping it here would show the escapes.
  interpolation: { escapeValue: false },
  saveMissing: true,
  saveMissingPlurals: false,
  missingKeyHandler: reportMissingKey,
});

const plainTexts = new Map();

/**
 * The text of a key, with any `values` put in. The language is fixed while the app runs, so a component needs no hook,
 * and a text without values is looked up only once.
 */
export function t(key, values) {
  if (values !== undefined) return i18n.t(key, values);
  return plainTexts.get(key) ?? plainTexts.set(key, i18n.t(key)).get(key);
}
