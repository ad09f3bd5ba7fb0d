import { cleanEnv, host, str } from "envalid";

import * as validators from "./configValidators.js";

const VARIABLES = {
  DATABASE_PATH: str(),
  WALK_GRAPH_PATH: str(),
  PUBLIC_URL: validators.publicUrl(),
  JWT_SECRET: validators.secret(),
  RADIUS_API_SECRET: validators.secret(),
  SMTP_URL: validators.smtpUrl(),
  MAIL_FROM: validators.mailbox(),
  SUPPORT_EMAIL: validators.mailbox(),
  OPERATOR_TIME_ZONE: validators.timeZone(),
  WIFI_SSIDS: validators.ssidList(),
  RADIUS_SERVER_NAME: host(),
  RADIUS_CA_PATH: validators.caCertificateFile(),
  HOST: host({ default: "127.0.0.1" }),
  PORT: validators.listenPort({ default: 3000 }),
  LOG_LEVEL: str({
    default: "info",
    choices: ["silent", "fatal", "error", "warn", "info", "debug", "trace"],
  }),
  TRUST_PROXY: validators.trustProxy({ default: false }),
  RATE_LIMIT_PER_MINUTE: validators.positiveInteger({ default: 600 }),
  PROFILE_SIGNING_CERT_PATH: validators.certificateFile({ default: undefined }),
  PROFILE_SIGNING_KEY_PATH: validators.privateKeyFile({ default: undefined }),
};

/**
 * Reads the server's configuration. Throws an error that names each missing or invalid variable.
 * @param {Record<string, string | undefined>} environment
 */
export function loadConfig(environment) {
  const variables = readVariables(environment);
  return {
    databasePath: variables.DATABASE_PATH,
    walkGraphPath: variables.WALK_GRAPH_PATH,
    publicUrl: variables.PUBLIC_URL,
    jwtSecret: variables.JWT_SECRET,
    radiusApiSecret: variables.RADIUS_API_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    supportEmail: variables.SUPPORT_EMAIL,
    operatorTimeZone: variables.OPERATOR_TIME_ZONE,
    wifiSsids: variables.WIFI_SSIDS,
    radiusServerName: variables.RADIUS_SERVER_NAME,
    radiusCaCertificates: variables.RADIUS_CA_PATH,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustProxy: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    profileSigning: getProfileSigning(variables),
  };
}

function getProfileSigning(variables) {
  const certificates = variables.PROFILE_SIGNING_CERT_PATH;
  const privateKey = variables.PROFILE_SIGNING_KEY_PATH;
  if (!certificates && !privateKey) return null;
  if (!certificates || !privateKey) {
    throw new Error("Set both PROFILE_SIGNING_CERT_PATH and PROFILE_SIGNING_KEY_PATH, or neither.");
  }
  if (!certificates[0].checkPrivateKey(privateKey)) {
    throw new Error(
      "PROFILE_SIGNING_KEY_PATH does not match the first certificate in PROFILE_SIGNING_CERT_PATH.",
    );
  }
  return { certificates, privateKey };
}

function readVariables(environment) {
  // "NAME=" in an .env file means unset.
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
  return cleanEnv(Object.fromEntries(nonEmptyEntries), VARIABLES, { reporter: throwErrors });
}

function throwErrors({ errors }) {
  const lines = Object.entries(errors).map(
    ([name, error]) => `  ${name}: ${error.name === "EnvMissingError" ? "missing" : error.message}`,
  );
  if (lines.length > 0) throw new Error(`Invalid configuration:\n${lines.join("\n")}`);
}
