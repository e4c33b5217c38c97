import { ExpoRoot } from "expo-router";
import type { Services } from "@/services/services";
import { AppShell } from "@/shell/AppShell";

const routes = require.context("./app");

/** The whole app. Each entry point renders this, with its own services. */
export function Ebbmark(services: Services) {
  return (
    <AppShell {...services}>
      <ExpoRoot context={routes} />
    </AppShell>
  );
}
