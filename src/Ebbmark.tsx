import { ExpoRoot } from "expo-router";
import { AppShell } from "@/shell/components/AppShell";
import type { Services } from "@/shell/services";

const routes = require.context("./app");

/** The whole app. Each entry point renders this, with its own services. */
export function Ebbmark(services: Services) {
  return (
    <AppShell {...services}>
      <ExpoRoot context={routes} />
    </AppShell>
  );
}
