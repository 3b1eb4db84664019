import { X509Certificate } from "node:crypto";
import fs from "node:fs/promises";
import net from "node:net";
import tls from "node:tls";
import { OperatorError } from "../operatorError.js";
import { nameIn, reachedAt } from "./address.js";

async function readPair({ certFile, keyFile }) {
  try {
    const [cert, key] = await Promise.all([fs.readFile(certFile, "utf8"), fs.readFile(keyFile, "utf8")]);
    tls.createSecureContext({ cert, key });
    return { cert, key, certificate: new X509Certificate(cert) };
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT and TLS_KEY must name a PEM certificate and its key, with no passphrase (${error.message}).`,
    );
  }
}

const covers = (certificate, name) =>
  !!(net.isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name, { subject: "never" }));

const firstNameIn = ({ subjectAltName = "" }) => subjectAltName.match(/DNS:([\w.-]+)(,|$)/)?.[1];

function faultOf(certificate, name) {
  if (!covers(certificate, name)) return `TLS_CERT is not for ${name}. Set PUBLIC_URL to a name that it lists.`;
  if (Date.parse(certificate.validTo) < Date.now()) return `TLS_CERT expired on ${certificate.validTo}. Replace it.`;
}

/** The certificate in TLS_CERT. `current()` reads it anew, so that one which is renewed needs no restart. */
export const unitCertificate = ({ https, host, publicUrl }) => ({
  async current() {
    const { cert, key, certificate } = await readPair(https);
    const address = reachedAt(host);
    const ownName = covers(certificate, address) ? address : (firstNameIn(certificate) ?? address);
    const name = publicUrl ? nameIn(publicUrl) : ownName;
    return { name, cert, key, fault: faultOf(certificate, name) };
  },
});
