import "reflect-metadata";
import { createPrivateKey, KeyObject, randomBytes, subtle } from "node:crypto";
import net from "node:net";
import { AsnConvert } from "@peculiar/asn1-schema";
import * as asn1 from "@peculiar/asn1-x509";
import * as x509 from "@peculiar/x509";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const DAY_MS = 24 * 3600 * 1000;
// Fixed dates, so that a wrong clock at the first start does no lasting harm.
const AUTHORITY_LIFE = { notBefore: new Date("2020-01-01T00:00Z"), notAfter: new Date("2049-12-31T00:00Z") };
// iOS refuses a life of 398 days or more. The days before are for phones whose clocks run behind.
const [DAYS_BEFORE, DAYS_AFTER] = [90, 300];

const { digitalSignature, keyCertSign } = x509.KeyUsageFlags;
const forServersOnly = () => new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);
const newKeys = () => subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
const pemOfKey = (key) => KeyObject.from(key).export({ type: "pkcs8", format: "pem" });
const pemOf = (certificate) => `${certificate.toString("pem")}\n`;

function nameConstraints({ domains, subnets, excludedDomains }) {
  const subtrees = (bases) =>
    bases.length
      ? new asn1.GeneralSubtrees(bases.map((base) => new asn1.GeneralSubtree({ base: new asn1.GeneralName(base) })))
      : undefined;
  const value = new asn1.NameConstraints({
    permittedSubtrees: subtrees([
      ...domains.map((dNSName) => ({ dNSName })),
      ...subnets.map((iPAddress) => ({ iPAddress })),
    ]),
    excludedSubtrees: subtrees(excludedDomains.map((dNSName) => ({ dNSName }))),
  });
  return new x509.Extension(asn1.id_ce_nameConstraints, true, AsnConvert.serialize(value));
}

/** Reads back what `makeAuthority` was given. */
export function constraintsIn(certificate) {
  const { value } = new x509.X509Certificate(certificate).getExtension(asn1.id_ce_nameConstraints);
  const { permittedSubtrees, excludedSubtrees = [] } = AsnConvert.parse(value, asn1.NameConstraints);
  const listed = (subtrees, form) => [...subtrees].flatMap(({ base }) => base[form] ?? []);
  return {
    domains: listed(permittedSubtrees, "dNSName"),
    subnets: listed(permittedSubtrees, "iPAddress"),
    excludedDomains: listed(excludedSubtrees, "dNSName"),
  };
}

const sign = async (issuer, { publicKey, extensions, ...fields }) =>
  x509.X509CertificateGenerator.create({
    ...fields,
    publicKey,
    issuer: issuer.subject,
    signingKey: issuer.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      ...extensions,
      await x509.SubjectKeyIdentifierExtension.create(publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });

/**
 * The certificate that devices trust, and the one signer beneath it, as PEM. The top key is thrown away, because some
 * systems ignore the constraints of a certificate that was trusted by hand, and heed only those beneath it.
 */
export async function makeAuthority(constraints) {
  // Devices list authorities by name, and Firefox confuses two that share one.
  const mark = randomBytes(3).toString("hex");
  const top = { subject: `CN=Benchstock authority ${mark}, O=Benchstock`, ...(await newKeys()) };
  const signer = { subject: `CN=Benchstock signer ${mark}, O=Benchstock`, ...(await newKeys()) };
  const certify = ({ subject, publicKey }, levelsBeneath, ...more) =>
    sign(top, {
      ...AUTHORITY_LIFE,
      subject,
      publicKey,
      extensions: [
        new x509.BasicConstraintsExtension(true, levelsBeneath, true),
        new x509.KeyUsagesExtension(keyCertSign, true),
        nameConstraints(constraints),
        ...more,
      ],
    });
  return {
    authority: pemOf(await certify(top, 1)),
    signer: pemOf(await certify(signer, 0, forServersOnly())),
    signerKey: pemOfKey(signer.privateKey),
  };
}

/** A new key and a certificate for these names and addresses, as the `{key, cert}` of a TLS server. */
export async function makeServerCertificate({ signer, signerKey }, names) {
  const { subject, publicKey } = new x509.X509Certificate(signer);
  const keyBytes = createPrivateKey(signerKey).export({ type: "pkcs8", format: "der" });
  const privateKey = await subtle.importKey("pkcs8", keyBytes, ALGORITHM, false, ["sign"]);
  const keys = await newKeys();
  const certificate = await sign(
    { subject, publicKey, privateKey },
    {
      subject: "CN=Benchstock server, O=Benchstock",
      publicKey: keys.publicKey,
      notBefore: new Date(Date.now() - DAYS_BEFORE * DAY_MS),
      notAfter: new Date(Date.now() + DAYS_AFTER * DAY_MS),
      extensions: [
        new x509.BasicConstraintsExtension(false, undefined, true),
        new x509.KeyUsagesExtension(digitalSignature, true),
        forServersOnly(),
        new x509.SubjectAlternativeNameExtension(
          names.map((value) => ({ type: net.isIP(value) ? "ip" : "dns", value })),
        ),
      ],
    },
  );
  return { key: pemOfKey(keys.privateKey), cert: pemOf(certificate) + signer };
}
