import fs from "node:fs";
import path from "node:path";
import { installFromDebian, onPath, ROOT, run } from "./run.js";

const TOOLS = path.join(ROOT, "node_modules", ".cache", "seaweedfs");

/** Installs MariaDB, SeaweedFS and certutil unless they are there. Returns the settings that lead the drills to them. */
export function installServers() {
  if (!onPath("mariadb-install-db")) installFromDebian("mariadb-server");
  if (!onPath("certutil")) installFromDebian("libnss3-tools");
  const found = process.env.WEED ?? onPath("weed");
  const own = path.join(TOOLS, "bin", "weed");
  if (!found && !fs.existsSync(own)) {
    run("micromamba", ["create", "--yes", "--quiet", "--prefix", TOOLS, "--channel", "conda-forge", "seaweedfs"]);
  }
  return { WEED: found ?? own };
}
