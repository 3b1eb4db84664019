import { Refusal } from "@benchstock/domain/errors.js";
import { storage } from "../platform/storage";
import { surrenderCatalogSpace } from "../stores/catalog";
import { currentEngine } from "../stores/engines";
import { unsentOnDevice } from "../sync/waiting";

/** Saves a confirmed change to the queue. Once this resolves, the change is on screen and cannot be lost. */
export async function submitChange(change) {
  const engine = currentEngine();
  try {
    await engine.submit(change);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    // The catalog can be downloaded again, and this change cannot.
    await surrenderCatalogSpace();
    await engine.submit(change);
  }
}

export const withdrawChange = (clientId) => currentEngine().withdraw(clientId);
export const forgetRefusal = (clientId) => currentEngine().forget(clientId);

/** Every queue on this device with unsent changes, as `{scope, entries}`. */
export const readUnsent = () => unsentOnDevice(storage);
