import fs from "node:fs";
import https from "node:https";
import os from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";
import { makeAuthority, makeServerCertificate } from "../../network/certificates.js";
import { constraintsFor } from "../../network/names.js";

export const authorityOf = ({ dataDir }) => fs.readFileSync(path.join(dataDir, "tls", "authority.crt"), "utf8");

/** What someone who had stolen a server's key could sign. */
export function signWithKeyOf({ dataDir }, names) {
  const read = (name) => fs.readFileSync(path.join(dataDir, "tls", name), "utf8");
  return makeServerCertificate({ signer: read("signer.crt"), signerKey: read("signer.key") }, names);
}

/** Asks loopback as if it were `name`, trusting only `ca`. Resolves to `{status, headers, body, certificate}`. */
export const getSecurely = ({ port, ca, name, route = "/api/health", headers }) =>
  new Promise((resolve, reject) => {
    const options = { host: "127.0.0.1", port, path: route, ca, servername: name, headers, agent: false };
    https
      .get(options, async (response) => {
        const certificate = response.socket.getPeerX509Certificate();
        resolve({ status: response.statusCode, headers: response.headers, certificate, body: await text(response) });
      })
      .on("error", reject);
  });

/** Stands for a unit's own authority, with a certificate for `names`: as `{ca, key, cert}`, and in `files`. */
export async function privateAuthority(names) {
  const { authority: ca, ...signing } = await makeAuthority(
    constraintsFor({ main: names[0], all: names, subnets: [] }),
  );
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "benchstock-authority-"));
  const files = {
    ca: path.join(folder, "ca.pem"),
    key: path.join(folder, "key.pem"),
    cert: path.join(folder, "cert.pem"),
  };
  const made = {
    ca,
    files,
    async renew() {
      Object.assign(made, await makeServerCertificate(signing, names));
      for (const [part, file] of Object.entries(files)) fs.writeFileSync(file, made[part]);
    },
    remove: () => fs.rmSync(folder, { recursive: true }),
  };
  await made.renew();
  return made;
}
