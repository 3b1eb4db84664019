import { button, fill, heading, signIn } from "./page.js";

export const lockScreen = (page) => heading(page, "Who is at the window?");
export const switchButton = (page, name = "") => page.getByRole("button", { name: `Switch clerk, now ${name}` });

const choosePin = (page, pin) => fill(page, { "Your PIN": pin, "PIN again": pin });

/** From Profile to the lock screen. */
export async function shareDevice(page, pin) {
  await button(page, "Share this device").click();
  await fill(page, { "Device name": "Tool room window" });
  await choosePin(page, pin);
  await page.getByRole("region", { name: "Actions" }).getByRole("button", { name: "Share this device" }).click();
  await lockScreen(page).waitFor();
}

/** From the lock screen, leaving the new clerk at the screen. */
export async function addClerk(page, account, pin) {
  await button(page, "Add a clerk").click();
  await choosePin(page, pin);
  await signIn(page, account);
  await switchButton(page).waitFor();
}

export async function typePin(page, pin) {
  for (const digit of pin) await button(page, digit).click();
}

export async function unlockAs(page, { displayName }, pin) {
  await page.getByRole("button", { name: displayName }).click();
  await typePin(page, pin);
  await switchButton(page, displayName).waitFor();
}
