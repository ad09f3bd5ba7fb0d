import { X509Certificate } from "node:crypto";
import { parse as parsePlist } from "plist";
import { writeInputFile } from "../admin/fixtures.js";
import { runCommand } from "../admin/runCommand.js";
import { encodeHex } from "../support/factories.js";
import { postWifiProfile } from "../support/requests.js";

const EAP_METHODS_BY_TYPE = { 21: "TTLS" };

async function requestProfile(user, platform) {
  return (await postWifiProfile(user, { platform }).expect(201)).body;
}

/** Returns supplicant settings taken only from the .mobileconfig that the server serves. */
export async function loadIosSettings(customer) {
  const { downloadUrl } = await requestProfile(customer, "ios");
  const payloads = parsePlist(await (await fetch(downloadUrl)).text()).PayloadContent;
  const eap = payloads.find(
    ({ PayloadType }) => PayloadType === "com.apple.wifi.managed",
  ).EAPClientConfiguration;
  return {
    eapMethod: EAP_METHODS_BY_TYPE[eap.AcceptEAPTypes[0]],
    innerMethod: eap.TTLSInnerAuthentication,
    outerIdentity: eap.OuterIdentity,
    username: eap.UserName,
    password: eap.UserPassword,
    serverName: eap.TLSTrustedServerNames.join(";"),
    serverNameOption: "domain_match",
    caCertificates: payloads
      .filter(({ PayloadUUID }) => eap.PayloadCertificateAnchorUUID.includes(PayloadUUID))
      .map(({ PayloadContent }) => new X509Certificate(PayloadContent).toString()),
  };
}

/** Returns the settings that the app's Android module puts into WifiEnterpriseConfig. */
export async function loadAndroidSettings(customer) {
  return {
    ...(await requestProfile(customer, "android")),
    eapMethod: "TTLS",
    innerMethod: "PAP",
    password: customer.account.password,
    serverNameOption: "domain_suffix_match",
  };
}

// An unquoted value is hexadecimal, which needs no escaping.
const buildConfiguration = (settings) => `network={
  key_mgmt=WPA-EAP
  eap=${settings.eapMethod}
  phase2="auth=${settings.innerMethod}"
  anonymous_identity=${encodeHex(settings.outerIdentity)}
  identity=${encodeHex(settings.username)}
  password=${encodeHex(settings.password)}
  ca_cert="${writeInputFile(settings.caCertificates)}"
  ${settings.serverNameOption}="${settings.serverName}"
}`;

function getOutcome({ exitCode, stdout }) {
  if (exitCode === 0) return "accepted";
  if (stdout.includes("CTRL-EVENT-EAP-TLS-CERT-ERROR")) return "untrusted server";
  if (stdout.includes("(Access-Reject)")) return "rejected";
  if (stdout.includes("EAPOL test timed out")) return "unanswered";
  throw new Error(`eapol_test exited with ${exitCode}:\n${stdout}`);
}

/** Authenticates with eapol_test, which acts as both the phone and the access point. */
export async function authenticateSupplicant(radius, settings, { timeoutSeconds = 20 } = {}) {
  const result = await runCommand("eapol_test", [
    `-c${writeInputFile(buildConfiguration(settings))}`,
    "-a127.0.0.1",
    `-p${radius.authPort}`,
    `-s${radius.secret}`,
    `-t${timeoutSeconds}`,
    "-M02:00:00:00:00:2a",
  ]);
  const classHex = /\(Class\) length=\d+\s+Value: (\w+)/.exec(result.stdout)?.[1];
  return { outcome: getOutcome(result), classHex };
}
