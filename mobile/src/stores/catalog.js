export function startCatalog() {}

/** Deletes the device's catalog to make room for unsent work. */
export async function surrenderCatalogSpace() {}
