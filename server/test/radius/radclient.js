import { writeInputFile } from "../admin/fixtures.js";
import { runCommand } from "../admin/runCommand.js";

const formatPacket = (attributes) =>
  Object.entries(attributes)
    .map(([name, value]) => `${name} = ${value}\n`)
    .join("");

/**
 * Sends each packet once and returns the types of the responses.
 * @param {"auth" | "acct"} type
 * @param {object[]} packets Attribute values in radclient's syntax.
 */
export async function sendPackets(radius, type, packets, { timeoutSeconds = 10 } = {}) {
  const port = type === "auth" ? radius.authPort : radius.accountingPort;
  const { stdout, stderr } = await runCommand("radclient", [
    `-f${writeInputFile(packets.map(formatPacket).join("\n"))}`,
    "-p16",
    "-r1",
    `-t${timeoutSeconds}`,
    `127.0.0.1:${port}`,
    type,
    radius.secret,
  ]);
  if (!stdout.includes("Sent ")) throw new Error(`radclient sent no packet:\n${stderr}`);
  return stdout.match(/(?<=^Received )\S+/gm) ?? [];
}

export function buildAccountingPacket(attributes) {
  return {
    "Acct-Status-Type": "Interim-Update",
    "Acct-Session-Id": "session-1",
    "Acct-Session-Time": 600,
    "User-Name": "anonymous",
    "NAS-Identifier": "ap-1",
    "Calling-Station-Id": "02-00-00-00-00-2A",
    "Acct-Input-Octets": 100,
    "Acct-Output-Octets": 900,
    ...attributes,
  };
}
