const LONGEST_WAIT_MS = 1000;

/** Resolves once what is due on screen has been drawn. Safari cannot tell, and waits one turn. */
export const idle = () =>
  new Promise((resolve) =>
    globalThis.requestIdleCallback ? requestIdleCallback(resolve, { timeout: LONGEST_WAIT_MS }) : setTimeout(resolve),
  );
