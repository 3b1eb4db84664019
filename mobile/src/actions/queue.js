import { Refusal } from "@benchstock/domain/errors.js";
import { storage } from "../platform/storage";
import { surrenderCatalogSpace } from "../stores/catalog";
import { currentEngine } from "../stores/engines";
import { unsentOnDevice } from "../sync/waiting";

/** Saves confirmed changes to the queue, all or none. Once this resolves, they are on screen and cannot be lost. */
export async function submitChanges(changes) {
  const engine = currentEngine();
  try {
    await engine.submit(...changes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    // The catalog can be downloaded again, and this change cannot.
    await surrenderCatalogSpace();
    await engine.submit(...changes);
  }
}

export const submitChange = (change) => submitChanges([change]);

export const withdrawChange = (clientId) => currentEngine().withdraw(clientId);
export const forgetRefusal = (clientId) => currentEngine().forget(clientId);

/** Every queue on this device with unsent changes, as `{scope, entries}`. */
export const readUnsent = () => unsentOnDevice(storage);
