import { hash, subtle } from "node:crypto";

import { ObjectIdentifier, OctetString } from "asn1js";
import * as pkijs from "pkijs";

const CONTENT_TYPE_OID = "1.2.840.113549.1.9.3";
const MESSAGE_DIGEST_OID = "1.2.840.113549.1.9.4";

/**
 * Wraps `content` in a non-detached CMS signature that includes the certificate chain.
 * @param {Buffer} content
 * @param {{ certificates: import("node:crypto").X509Certificate[],
 *   privateKey: import("node:crypto").KeyObject }} signing the signer's certificate comes first
 * @returns {Promise<Buffer>} DER
 */
export async function signProfile(content, { certificates, privateKey }) {
  const chain = certificates.map((certificate) => pkijs.Certificate.fromBER(certificate.raw));
  const { issuer, serialNumber } = chain[0];
  const signedData = new pkijs.SignedData({
    version: 1,
    encapContentInfo: new pkijs.EncapsulatedContentInfo({ eContentType: pkijs.ContentInfo.DATA }),
    certificates: chain,
    signerInfos: [
      new pkijs.SignerInfo({
        version: 1,
        sid: new pkijs.IssuerAndSerialNumber({ issuer, serialNumber }),
        signedAttrs: buildSignedAttributes(content),
      }),
    ],
  });
  // The constructor would produce a constructed OCTET STRING, which is not DER.
  signedData.encapContentInfo.eContent = new OctetString({ valueHex: content });
  await signedData.sign(await importSigningKey(privateKey), 0, "SHA-256");

  const contentInfo = new pkijs.ContentInfo({
    contentType: pkijs.ContentInfo.SIGNED_DATA,
    content: signedData.toSchema(true),
  });
  return Buffer.from(contentInfo.toSchema().toBER());
}

function buildSignedAttributes(content) {
  const contentType = new ObjectIdentifier({ value: pkijs.ContentInfo.DATA });
  const digest = new OctetString({ valueHex: hash("sha256", content, "buffer") });
  return new pkijs.SignedAndUnsignedAttributes({
    type: 0,
    attributes: [
      new pkijs.Attribute({ type: CONTENT_TYPE_OID, values: [contentType] }),
      new pkijs.Attribute({ type: MESSAGE_DIGEST_OID, values: [digest] }),
    ],
  });
}

function importSigningKey(privateKey) {
  const jwk = privateKey.export({ format: "jwk" });
  const algorithm =
    jwk.kty === "EC"
      ? { name: "ECDSA", namedCurve: jwk.crv }
      : { name: "RSASSA-PKCS1-v1_5", hash: "SHA-256" };
  return subtle.importKey("jwk", jwk, algorithm, false, ["sign"]);
}
