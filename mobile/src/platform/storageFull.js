// The libraries' own words, which no system translates: SQLite and files on Android, then AsyncStorage on iOS.
const NO_ROOM = /disk is full|SQLITE_FULL|ENOSPC|Failed to write (value|manifest file)\./i;

/** Whether a write failed because the device, or the browser's share of it, has no room. */
export const isStorageFull = (error) => error.name === "QuotaExceededError" || NO_ROOM.test(error.message);
