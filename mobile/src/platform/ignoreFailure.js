/** For work that is tried again later, or that nothing depends on. A failure is logged, and resolves to undefined. */
export const ignoreFailure = (work) =>
  Promise.resolve(work).catch((error) => console.info("Carried on after a failure:", error?.message));
