import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { checkAndroid } from "./androidChecks";
import { checkBundle, describeSize, importedInterWeights } from "./bundleChecks";
import { exportBundle, PLATFORMS } from "./bundles";
import type { Check } from "./check";
import { checkIos } from "./iosChecks";
import { generateNativeProject } from "./nativeProject";

function report(checks: Check[]) {
  for (const { promise, faults } of checks) {
    console.log(`${faults.length === 0 ? "ok  " : "FAIL"} ${promise}`);
    for (const fault of faults) console.log(`       ${fault}`);
    if (faults.length > 0) process.exitCode = 1;
  }
}

const root = process.cwd();
const scratch = mkdtempSync(join(tmpdir(), "ebbmark-release-"));
try {
  const project = generateNativeProject(root, join(scratch, "native"));
  report(await checkAndroid(project));
  report(checkIos(project));

  console.log("\nExporting the release entry…");
  const weights = importedInterWeights(join(root, "src"));
  for (const platform of PLATFORMS) {
    const bundle = exportBundle(root, platform, join(scratch, platform));
    console.log(`\n${describeSize(bundle)}`);
    report(checkBundle(bundle, weights));
  }
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
} finally {
  rmSync(scratch, { recursive: true });
}
