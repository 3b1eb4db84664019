import path from "node:path";
import { OperatorError } from "../operatorError.js";
import { openAuthority } from "./authority.js";
import { constraintsIn, makeServerCertificate } from "./certificates.js";
import { constraintsFor, isPermitted, namesOfServer } from "./names.js";

const DAY_MS = 24 * 3600 * 1000;

/** Certificates from the server's own authority. `current()` gives a new one each day, and for a changed address. */
export async function ownCertificate({ dataDir, host, publicUrl }) {
  const folder = path.join(dataDir, "tls");
  const names = () => namesOfServer({ host, publicUrl });
  const { authority, fingerprint, thumbprint, ...signing } = await openAuthority(folder, constraintsFor(names()));
  const constraints = constraintsIn(signing.signer);
  let latest;
  return {
    authority: { certificate: authority, fingerprint, thumbprint },
    async current() {
      const { main, all } = names();
      if (!isPermitted(main, constraints)) {
        throw new OperatorError(
          `This server's authority was not made for ${main}. Set PUBLIC_URL to the address that it had, or give ` +
            `TLS_CERT and TLS_KEY. Or delete ${folder} to make a new authority, which every device must then trust.`,
        );
      }
      // One name beyond the constraints would void the whole certificate.
      const permitted = all.filter((name) => isPermitted(name, constraints));
      const madeFor = `${Math.floor(Date.now() / DAY_MS)} ${permitted}`;
      if (latest?.madeFor !== madeFor) latest = { madeFor, ...(await makeServerCertificate(signing, permitted)) };
      return { name: main, key: latest.key, cert: latest.cert };
    },
  };
}
