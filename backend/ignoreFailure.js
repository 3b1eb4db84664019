/** For work that is tried again later, or that nothing depends on. A failure is logged, and resolves to undefined. */
export const ignoreFailure = (work, log, message) => work.catch((error) => log.warn({ err: error }, message));
