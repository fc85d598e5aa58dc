import { KeyObject } from "node:crypto";

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import jsonwebtoken from "jsonwebtoken";

import { DAY_MS } from "../../../server/src/limits";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const ASN1_NULL = new Uint8Array([0x05, 0x00]);
// Apple's library requires these extensions on the intermediate and leaf certificates.
const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const RECEIPT_SIGNING_OID = "1.2.840.113635.100.6.11.1";

async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; keys: CryptoKeyPair },
) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
  const signer = issuer ?? { subject, keys };
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: signer.subject,
      notBefore: new Date(Date.now() - DAY_MS),
      notAfter: new Date(Date.now() + DAY_MS),
      publicKey: keys.publicKey,
      signingKey: signer.keys.privateKey,
      signingAlgorithm: ALGORITHM,
      extensions,
    },
    crypto,
  );
  return { subject, keys, der: Buffer.from(certificate.rawData) };
}

/** Creates a root, intermediate and leaf certificate with the structure of the App Store's. */
export async function createCertificateChain() {
  const authority = new BasicConstraintsExtension(true);
  const root = await issueCertificate("CN=Test Root", [authority]);
  const intermediate = await issueCertificate(
    "CN=Test Intermediate",
    [authority, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    "CN=Test Leaf",
    [new Extension(RECEIPT_SIGNING_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString("base64"));

  return {
    rootCertificate: root.der,
    signPayload: (payload: object) =>
      jsonwebtoken.sign(
        { signedDate: Date.now(), ...payload },
        KeyObject.from(leaf.keys.privateKey),
        {
          algorithm: "ES256",
          header: { alg: "ES256", x5c },
        },
      ),
  };
}
