import { execFileSync } from "node:child_process";

export function runExpo(expoArguments) {
  execFileSync("npx", ["expo", ...expoArguments], {
    env: {
      ...process.env,
      APPLE_TEAM_ID: "ABCDE12345",
      CI: "1",
      // Jest sets "test", which Babel would apply to the bundles.
      NODE_ENV: "production",
    },
  });
}
