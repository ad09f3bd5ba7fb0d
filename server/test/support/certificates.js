import "reflect-metadata";

import { KeyObject, subtle } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import * as x509 from "@peculiar/x509";

import { DAY_MS } from "../../src/lib/time.js";

export const TEST_SERVER_NAME = "radius.example.com";

const ALGORITHMS = {
  ec: { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" },
  rsa: {
    name: "RSASSA-PKCS1-v1_5",
    modulusLength: 2048,
    publicExponent: new Uint8Array([1, 0, 1]),
    hash: "SHA-256",
  },
};

/** Writes a new CA (ca.pem) and a certificate that it issued (server.pem, server.key). */
export async function writeTestCertificates(directory, { keyType = "ec" } = {}) {
  const algorithm = ALGORITHMS[keyType];
  const caKeys = await subtle.generateKey(algorithm, true, ["sign", "verify"]);
  const serverKeys = await subtle.generateKey(algorithm, true, ["sign", "verify"]);
  const issuance = {
    issuer: "CN=Veranda Test CA",
    signingKey: caKeys.privateKey,
    signingAlgorithm: algorithm,
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + 800 * DAY_MS),
  };

  const caCertificate = await x509.X509CertificateGenerator.create({
    ...issuance,
    subject: issuance.issuer,
    publicKey: caKeys.publicKey,
    extensions: [
      new x509.BasicConstraintsExtension(true, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
    ],
  });
  const serverCertificate = await x509.X509CertificateGenerator.create({
    ...issuance,
    subject: `CN=${TEST_SERVER_NAME}`,
    publicKey: serverKeys.publicKey,
    extensions: [
      new x509.SubjectAlternativeNameExtension([{ type: "dns", value: TEST_SERVER_NAME }]),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
    ],
  });

  const caPath = path.join(directory, "ca.pem");
  const certificatePath = path.join(directory, "server.pem");
  const keyPath = path.join(directory, "server.key");
  const keyPem = KeyObject.from(serverKeys.privateKey).export({ type: "pkcs8", format: "pem" });
  await mkdir(directory, { recursive: true });
  await writeFile(caPath, `${caCertificate.toString("pem")}\n`);
  await writeFile(certificatePath, `${serverCertificate.toString("pem")}\n`);
  await writeFile(keyPath, keyPem, { mode: 0o600 });
  return { caPath, certificatePath, keyPath };
}
