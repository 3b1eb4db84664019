/** Gives `taps()`, which says how many the page has had since it was last asked. */
export async function tapCounter(page) {
  await page.evaluate(() => addEventListener("pointerdown", () => (window.taps = (window.taps ?? 0) + 1), true));
  return () => page.evaluate(() => [window.taps, (window.taps = 0)][0]);
}
