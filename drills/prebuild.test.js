import fs from "node:fs";
import path from "node:path";
import { expo, MOBILE, ROOT } from "../scripts/steps/run.js";
import { exec, scratchFolder } from "./support/programs.js";

let project;
const read = (file) => fs.readFileSync(path.join(project, file), "utf8");

// This writes the native projects and compiles nothing, so it needs neither platform's SDK.
beforeAll(async () => {
  project = await scratchFolder();
  for (const name of ["app.json", "package.json", "plugins", "src/assets"]) {
    fs.cpSync(path.join(MOBILE, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, "node_modules"), path.join(project, "node_modules"));
  const [node, args, { env }] = expo(["prebuild", "--no-install"], { CI: "1" });
  await exec(node, args, { cwd: project, env });
});

test("Android trusts an authority that was added by hand, and still allows a plain trial server", () => {
  expect(read("android/app/src/main/AndroidManifest.xml")).toContain(
    'android:networkSecurityConfig="@xml/network_security_config"',
  );
  const rules = read("android/app/src/main/res/xml/network_security_config.xml");
  expect(rules).toMatch(/<base-config cleartextTrafficPermitted="true">[^]*src="system"[^]*src="user"/);
});

test("Android asks for no needless permission, backs up nothing, and has room for an inventory", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  for (const name of ["SYSTEM_ALERT_WINDOW", "RECORD_AUDIO"]) {
    expect(manifest.match(new RegExp(`<uses-permission[^>]*${name}[^>]*>`, "g"))).toEqual([
      expect.stringContaining('tools:node="remove"'),
    ]);
  }
  expect(manifest).toContain('android:allowBackup="false"');
  expect(read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
});

test("iOS uses scenes, explains the camera and the local network, and asks for no microphone", () => {
  const info = read("ios/Benchstock/Info.plist");
  const keys = [...info.matchAll(/<key>(\w+)<\/key>/g)].map(([, key]) => key);
  expect(keys).toEqual(
    expect.arrayContaining([
      ...["UIApplicationSceneManifest", "UISceneDelegateClassName"],
      ...["NSCameraUsageDescription", "NSLocalNetworkUsageDescription"],
    ]),
  );
  expect(keys).not.toContain("NSMicrophoneUsageDescription");
  expect(info).toMatch(/<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  expect(info).not.toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>/);
});

test("iOS keeps unsent photos out of iCloud from the launch on", () => {
  expect(read("ios/Benchstock/AppDelegate.swift")).toMatch(
    /func application\([^{]*didFinishLaunchingWithOptions[^]*"photos"[^]*isExcludedFromBackup = true[^]*return super\.application\(application, didFinish/,
  );
  expect(fs.readFileSync(path.join(MOBILE, "src/platform/photoFolder.js"), "utf8")).toMatch(
    /Paths\.document.*"photos"/,
  );
});
