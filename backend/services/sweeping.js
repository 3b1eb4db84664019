import { ignoreFailure } from "../ignoreFailure.js";
import { clearPhotoFiles } from "./photos/clearing.js";
import { sweepExpired } from "./sessions.js";

const SWEEP_EVERY_MS = 3600 * 1000;

/** Clears away what has expired, now and then every hour. Gives the function that stops it. */
export function startSweeping(services) {
  const { log } = services;
  async function sweep() {
    await ignoreFailure(sweepExpired(services), log, "expired rows were not removed");
    await ignoreFailure(clearPhotoFiles(services), log, "unused photo files were not removed");
  }
  sweep();
  const timer = setInterval(sweep, SWEEP_EVERY_MS);
  return () => clearInterval(timer);
}
