/** Gives `scan(code)`, which sends real key events without waiting for the page between them, as a handheld scanner does. */
export async function handheldScanner(page) {
  const devtools = await page.context().newCDPSession(page);
  const press = (key) =>
    devtools.send("Input.dispatchKeyEvent", { type: "keyDown", key, text: key === "Enter" ? "\r" : key });
  return (code) => Promise.all([...code, "Enter"].map(press));
}
