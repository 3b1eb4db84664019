async function reach(locator, state, options) {
  try {
    await locator.first().waitFor({ state, ...options });
    return { pass: true, message: () => "Use toBeShown or toBeGone without .not" };
  } catch {
    const shown = await locator.page().locator("body").innerText();
    return { pass: false, message: () => `Expected ${locator} to be ${state}. The page reads:\n${shown}` };
  }
}

// Both wait, so await them.
expect.extend({
  toBeShown: (locator, options) => reach(locator, "visible", options),
  toBeGone: (locator, options) => reach(locator, "hidden", options),
});
