export function startCatalog() {}
