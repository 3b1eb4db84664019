import { X509Certificate } from "node:crypto";
import fs from "node:fs";
import tls from "node:tls";
import { OperatorError } from "../operatorError.js";

const PEM = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

/** The public authorities, and those in a file: several as PEM, or one as DER, which is how Windows exports it. */
export function trustedAuthorities(file) {
  try {
    const bytes = fs.readFileSync(file);
    const certificates = bytes.toString().match(PEM) ?? [bytes];
    return [...tls.rootCertificates, ...certificates.map((encoded) => new X509Certificate(encoded).toString())];
  } catch (error) {
    throw new OperatorError(`The setting TRUSTED_CA must name a file of certificates (${error.message}).`);
  }
}
