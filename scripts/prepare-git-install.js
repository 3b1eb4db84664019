// npm runs "prepare", and not "prepack", on a package that it takes from git. It also runs it after every install in
// a checkout, which needs no build. Only the packing of a git clone names that clone in npm_package_resolved.
if (process.env.npm_package_resolved) await import("./build-web.js");
