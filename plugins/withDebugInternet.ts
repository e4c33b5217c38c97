import { join } from "node:path";
import { AndroidConfig, withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];
const INTERNET = "android.permission.INTERNET";

/** app.json blocks INTERNET for every build. Debug builds get it back, to reach Metro. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, "app/src");
      for (const buildType of DEBUG_BUILD_TYPES) {
        await grantInternet(join(sources, buildType, "AndroidManifest.xml"));
      }
      return mod;
    },
  ]);

async function grantInternet(manifestPath: string) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = document.manifest["uses-permission"] ?? [];
  document.manifest["uses-permission"] = [
    ...permissions.filter((permission) => permission.$["android:name"] !== INTERNET),
    // A build type's manifest outranks the main one, so this replaces its "remove" marker.
    { $: { "android:name": INTERNET, "tools:node": "replace" } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

export default withDebugInternet;
