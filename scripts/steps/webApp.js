import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { expo, MOBILE, ROOT, run } from "./run.js";

const DIST = path.join(MOBILE, "dist");
const STAMP = ".sources";
const SOURCES = ["mobile", "domain", "package-lock.json", "scripts/steps/webApp.js"];
const NOT_A_SOURCE = /^(\..*|node_modules|dist|ios|android|tests|.*\.test\.js)$/;

function listFiles(entry) {
  const location = path.join(ROOT, entry);
  if (!fs.existsSync(location)) return [];
  if (fs.statSync(location).isFile()) return [entry];
  const names = fs.readdirSync(location).filter((name) => !NOT_A_SOURCE.test(name));
  return names.sort().flatMap((name) => listFiles(`${entry}/${name}`));
}

function hashSources() {
  const hash = createHash("sha256");
  for (const file of SOURCES.flatMap(listFiles))
    hash.update(`${file}\0`).update(fs.readFileSync(path.join(ROOT, file)));
  return hash.digest("hex");
}

/** The sizes that mobile/public names. */
async function addIcons(folder) {
  const { default: sharp } = await import("sharp");
  fs.mkdirSync(path.join(folder, "icons"));
  for (const size of [180, 192, 512]) {
    await sharp(path.join(MOBILE, "src/assets/icon.svg"))
      .resize(size)
      .toFile(path.join(folder, "icons", `${size}.png`));
  }
}

async function addServiceWorker(folder) {
  const { generateSW } = await import("workbox-build");
  const { warnings } = await generateSW({
    swDest: path.join(folder, "sw.js"),
    globDirectory: folder,
    globPatterns: ["**/*.{html,js,css,ttf,png,ico,wasm,webmanifest}"],
    // Workbox leaves out node_modules by default, and Expo files the fonts under that name.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/(api|start)(\/|\?|$)/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // A new worker takes over once it has stored the whole app, so any reload is an update. The page offers one.
    clientsClaim: true,
    skipWaiting: true,
  });
  if (warnings.length) throw new Error(`The app would not open offline: ${warnings.join(" ")}`);
}

/** Builds mobile/dist unless it was built from these very sources. */
export async function buildWebApp() {
  const sources = hashSources();
  const stamp = path.join(DIST, STAMP);
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, "utf8") === sources) return;
  console.log("Building the web app.");
  // Built aside and then swapped in, so that a running server never serves half a build.
  const draft = path.join(MOBILE, ".expo", `web-${process.pid}`);
  run(...expo(["export", "--platform", "web", "--output-dir", draft]));
  await addIcons(draft);
  await addServiceWorker(draft);
  fs.writeFileSync(path.join(draft, STAMP), sources);
  fs.rmSync(DIST, { recursive: true, force: true });
  // It needs a package, which may only just have been installed.
  const { rename } = await import("../../backend/disk.js");
  await rename(draft, DIST);
}
