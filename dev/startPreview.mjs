import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { createInterface } from "node:readline";
import { styleText } from "node:util";

const lanHost = process.env.DEV_HOST;
const serverPort = process.env.DEV_PORT ?? "4000";
const previewPort = process.env.DEV_PREVIEW_PORT ?? "8081";

const expoCliPath = createRequire(import.meta.url).resolve("expo/bin/cli");
const previewUrl = `http://${lanHost ?? "localhost"}:${previewPort}`;
const hostFlag = lanHost ? "--lan" : "--localhost";

// With its output piped, Expo does not clear the terminal, so the test logins stay visible.
const expoProcess = spawn(
  process.execPath,
  [expoCliPath, "start", import.meta.dirname, hostFlag, "--port", previewPort],
  {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_DEV_SERVER_URL: `http://${lanHost ?? "127.0.0.1"}:${serverPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
    },
  },
);

createInterface({ input: expoProcess.stdout }).on("line", (line) => {
  const isReadyMessage = line.includes("Waiting on");
  console.log(isReadyMessage ? `\n  Open the app: ${styleText("bold", previewUrl)}\n` : line);
});

for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expoProcess.kill(signal));
expoProcess.on("close", (exitCode) => process.exit(exitCode ?? 0));
