/** What a compiled package must match, such as linux-x64-node20. */
export const platformName = `${process.platform}-${process.arch}-node${parseInt(process.versions.node)}`;
