import { createPrivateKey, X509Certificate } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { rename } from "../disk.js";
import { OperatorError } from "../operatorError.js";
import { makeAuthority } from "./certificates.js";

const FILES = { authority: "authority.crt", signer: "signer.crt", signerKey: "signer.key" };

/** The folder appears whole or not at all. Of two servers that start together, both use the first one's. */
async function create(folder, constraints) {
  const made = await makeAuthority(constraints);
  const draft = fs.mkdtempSync(`${folder}-draft-`);
  try {
    for (const [part, name] of Object.entries(FILES)) {
      fs.writeFileSync(path.join(draft, name), made[part], { mode: 0o600, flush: true });
    }
    await rename(draft, folder);
  } catch (error) {
    fs.rmSync(draft, { recursive: true });
    if (!fs.existsSync(folder)) throw error;
  }
}

function read(folder) {
  const contentOf = ([part, name]) => [part, fs.readFileSync(path.join(folder, name), "utf8")];
  const parts = Object.fromEntries(Object.entries(FILES).map(contentOf));
  const [top, signer] = [new X509Certificate(parts.authority), new X509Certificate(parts.signer)];
  if (!signer.verify(top.publicKey) || !signer.checkPrivateKey(createPrivateKey(parts.signerKey))) {
    throw new Error("its files do not belong together");
  }
  // Windows shows only the SHA-1 hash, and writes it this way.
  const thumbprint = top.fingerprint.replaceAll(":", "").toLowerCase();
  return { ...parts, fingerprint: top.fingerprint256, thumbprint };
}

/** The server's own authority, made with `constraints` if there is none. One that devices may trust is never replaced. */
export async function openAuthority(folder, constraints) {
  if (!fs.existsSync(path.join(folder, FILES.authority))) await create(folder, constraints);
  try {
    return read(folder);
  } catch (error) {
    throw new OperatorError(
      `The authority in ${folder} cannot be used (${error.message}). Copy that folder back from a backup. ` +
        "Or delete it to make a new authority, which every device must then trust.",
    );
  }
}
