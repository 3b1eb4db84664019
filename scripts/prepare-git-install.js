// npm runs "prepare", and not "prepack", on a package that it takes from git. It also runs it after every install in
// a checkout, which needs no build. Only the packing of a git clone names that clone in npm_package_resolved.
const { npm_package_resolved: clone, npm_config_global: isGlobal } = process.env;

if (clone && isGlobal === "true") {
  // npm hands --global on to the clone's own install, which then gets none of the tools that build the web app.
  console.error("npm cannot build Benchstock from git with --global. Leave --global out, or install the tarball.");
  process.exit(1);
}
if (clone) await import("./build-web.js");
