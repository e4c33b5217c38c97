import { execFileSync } from "node:child_process";

const OFFLINE = { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export function runExpo(project: string, args: string[], env = {}): void {
  run(require.resolve("expo/bin/cli"), project, args, env);
}

export function askAutolinking(project: string, command: string, platform: string): unknown {
  const args = [command, "--platform", platform, "--json"];
  return JSON.parse(run(require.resolve("expo/bin/autolinking"), project, args));
}

function run(program: string, project: string, args: string[], env = {}): string {
  return execFileSync(process.execPath, [program, ...args], {
    cwd: project,
    env: { ...process.env, ...OFFLINE, ...env },
    encoding: "utf8",
    stdio: "pipe",
  });
}
