function listen(names, listener) {
  for (const name of names) window.addEventListener(name, listener, { capture: true, passive: true });
  return () => names.forEach((name) => window.removeEventListener(name, listener, { capture: true }));
}

/** Calls `listener(key)` wherever the focus is, until the returned function is called. */
export const onPageKey = (listener) => listen(["keydown"], ({ key, repeat }) => repeat || listener(key));

/** The same for any sign of a person. */
export const onPageInput = (listener) => listen(["pointerdown", "keydown", "wheel"], () => listener());
