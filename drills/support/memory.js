import fs from "node:fs";

function readProc(pid, file) {
  try {
    return fs.readFileSync(`/proc/${pid}/${file}`, "utf8");
  } catch {
    return "";
  }
}

const megabytes = (pid, field) => (readProc(pid, "status").match(`${field}:\\s+(\\d+)`)?.[1] ?? 0) / 1024;

/** Resolves to the most megabytes that a Linux process and its children held together during `work`. */
export async function peakMemoryOf(pid, work) {
  let peak = 0;
  const sampler = setInterval(() => {
    const children = readProc(pid, `task/${pid}/children`).split(" ").filter(Boolean);
    // A child shares its program's pages with its parent.
    const total = children.reduce((sum, child) => sum + megabytes(child, "RssAnon"), megabytes(pid, "VmRSS"));
    peak = Math.max(peak, total);
  }, 10);
  await work().finally(() => clearInterval(sampler));
  return Math.round(Math.max(peak, megabytes(pid, "VmHWM")));
}
