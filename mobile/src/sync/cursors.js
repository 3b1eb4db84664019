const versionOf = (cursor) => (cursor ? Number(cursor.split(".")[1]) : -1);

export const markOf = (cursor) => cursor?.split(".")[3];

/** The later of two cursors, either of which may be missing. The first wins a tie. */
export const laterCursor = (first, second) => (versionOf(second) > versionOf(first) ? second : first);
