import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";

import { makeValidator } from "envalid";
import { IANAZone } from "luxon";
import proxyAddress from "proxy-addr";

import { isValidEmail } from "./inputRules/email.js";

const MIN_SECRET_LENGTH = 32;
const MAX_SSID_BYTES = 32;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const PEM_CERTIFICATE_PATTERN = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

// Messages never include the value, which may be a secret.
function assertValid(condition, message) {
  if (!condition) throw new Error(message);
}

function readCertificates(filePath) {
  const blocks = readFileSync(filePath, "utf8").match(PEM_CERTIFICATE_PATTERN);
  assertValid(blocks, `${filePath} contains no PEM certificate`);
  return blocks.map((block) => new X509Certificate(block));
}

export const secret = makeValidator((value) => {
  assertValid(
    value.length >= MIN_SECRET_LENGTH,
    `must be at least ${MIN_SECRET_LENGTH} characters`,
  );
  return value;
});

export const positiveInteger = makeValidator((value) => {
  assertValid(/^[1-9]\d*$/.test(value), "must be a positive integer");
  return Number(value);
});

export const listenPort = makeValidator((value) => {
  assertValid(/^\d+$/.test(value) && value <= 65535, "must be an integer from 0 to 65535");
  return Number(value);
});

export const publicUrl = makeValidator((value) => {
  const { protocol, hostname, origin, pathname } = new URL(value);
  const isLoopbackHttp = protocol === "http:" && LOOPBACK_HOST_PATTERN.test(hostname);
  assertValid(
    protocol === "https:" || isLoopbackHttp,
    "must use HTTPS unless the host is loopback",
  );
  return origin + pathname.replace(/\/$/, "");
});

export const smtpUrl = makeValidator((value) => {
  assertValid(/^smtps?:\/\/./.test(value) && URL.canParse(value), "must be an smtp(s):// URL");
  return value;
});

export const mailbox = makeValidator((value) => {
  const address = value.match(/^[^<>]*<(.+)>$/)?.[1] ?? value;
  assertValid(isValidEmail(address), 'must be "user@domain" or "Name <user@domain>"');
  return value;
});

export const timeZone = makeValidator((value) => {
  assertValid(IANAZone.isValidZone(value), "must be an IANA time zone such as Europe/Stockholm");
  return value;
});

export const ssidList = makeValidator((value) => {
  const ssids = value.split(",").map((ssid) => ssid.trim());
  assertValid(
    ssids.every((ssid) => ssid !== "" && Buffer.byteLength(ssid) <= MAX_SSID_BYTES),
    `must be comma-separated SSIDs of 1 to ${MAX_SSID_BYTES} bytes`,
  );
  return [...new Set(ssids)];
});

/** Express's "trust proxy": a hop count or a list of addresses. "true" would trust any client. */
export const trustProxy = makeValidator((value) => {
  if (String(value) === "false") return false;
  if (/^\d+$/.test(value)) return Number(value);
  return proxyAddress.compile(value.split(",").map((address) => address.trim()));
});

export const certificateFile = makeValidator(readCertificates);

export const caCertificateFile = makeValidator((filePath) => {
  const certificates = readCertificates(filePath);
  // Android refuses a Wi-Fi suggestion whose trust anchor is not a CA.
  assertValid(
    certificates.every((certificate) => certificate.ca),
    `${filePath} contains a certificate that is not a CA`,
  );
  return certificates;
});

export const privateKeyFile = makeValidator((filePath) => {
  const privateKey = createPrivateKey(readFileSync(filePath));
  assertValid(["rsa", "ec"].includes(privateKey.asymmetricKeyType), "must be an RSA or EC key");
  return privateKey;
});
