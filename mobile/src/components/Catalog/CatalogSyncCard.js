/** The NIIN Sync card of the Admin screen. */
export const CatalogSyncCard = () => null;
