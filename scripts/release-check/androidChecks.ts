import { readFileSync } from "node:fs";
import { join } from "node:path";
import { AndroidConfig, XML } from "expo/config-plugins";
import { z } from "zod";
import { faultUnless, type Check } from "./check";
import { findFiles } from "./files";
import type { NativeProject } from "./nativeProject";

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const UNRELEASED_MANIFEST = /[\\/](debug\w*|test|androidTest)[\\/]AndroidManifest\.xml$/;

const exclusions = z.object({
  exclude: z.array(z.object({ $: z.object({ domain: z.string(), path: z.string() }) })),
});
const extractionRules = z.object({
  "data-extraction-rules": z.record(z.string(), z.array(exclusions)),
});

export async function checkAndroid({ folder, libraries }: NativeProject): Promise<Check[]> {
  const sources = join(folder, "android/app/src");
  return [
    {
      promise: "Android's release asks for no permission",
      faults: await permissionFaults(sources, libraries.android),
    },
    { promise: "Android's debug builds can reach Metro", faults: await debugFaults(sources) },
    {
      promise: "Android keeps the database out of cloud backup and device transfer",
      faults: await backupFaults(sources),
    },
    { promise: "Android has its adaptive and themed icon", faults: iconFaults(sources) },
    { promise: "The splash keeps night vision", faults: splashFaults(sources) },
  ];
}

// Follows Gradle's merge: a permission from any manifest stays unless the app's main one removes it.
async function permissionFaults(sources: string, libraries: string[]): Promise<string[]> {
  const { removed } = await readPermissions(join(sources, "main/AndroidManifest.xml"));
  const manifests = [sources, ...libraries]
    .flatMap((folder) => findFiles(folder, /^AndroidManifest.*\.xml$/))
    .filter((path) => !UNRELEASED_MANIFEST.test(path));

  const faults = [];
  for (const path of manifests) {
    const { asked } = await readPermissions(path);
    const kept = asked.filter((name) => !removed.includes(name));
    faults.push(...kept.map((name) => `${name} comes from ${path}`));
  }
  return faults;
}

async function debugFaults(sources: string): Promise<string[]> {
  const faults = [];
  for (const buildType of ["debug", "debugOptimized"]) {
    const { asked } = await readPermissions(join(sources, buildType, "AndroidManifest.xml"));
    if (!asked.includes("android.permission.INTERNET")) faults.push(`${buildType} lacks INTERNET`);
  }
  return faults;
}

async function readPermissions(manifestPath: string) {
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  const entries = [manifest["uses-permission"] ?? [], manifest["uses-permission-sdk-23"] ?? []];
  const asked: string[] = [];
  const removed: string[] = [];
  for (const { $: attributes } of entries.flat()) {
    (attributes["tools:node"] === "remove" ? removed : asked).push(attributes["android:name"]);
  }
  return { asked, removed };
}

async function backupFaults(sources: string): Promise<string[]> {
  const manifest = await readAndroidManifestAsync(join(sources, "main/AndroidManifest.xml"));
  const application = getMainApplicationOrThrow(manifest).$;
  const resource = application["android:dataExtractionRules"]?.replace("@", "");
  if (!resource) return ["the manifest names no dataExtractionRules"];

  const xml = await XML.readXMLAsync({ path: join(sources, `main/res/${resource}.xml`) });
  const rules = extractionRules.safeParse(xml).data?.["data-extraction-rules"];
  // expo-sqlite keeps databases in the "file" domain, not in "database".
  const excludesDatabase = (section: string) =>
    rules?.[section]?.[0]?.exclude.some(
      ({ $: rule }) => rule.domain === "file" && rule.path === ".",
    );

  return [
    ...faultUnless(application["android:allowBackup"] === "false", "allowBackup isn't false"),
    ...["cloud-backup", "device-transfer"]
      .filter((section) => !excludesDatabase(section))
      .map((section) => `${section} doesn't exclude the app's files`),
  ];
}

function iconFaults(sources: string): string[] {
  return ["foreground", "background", "monochrome"]
    .filter((layer) => findFiles(sources, new RegExp(`^ic_launcher_${layer}\\.webp$`)).length === 0)
    .map((layer) => `the icon has no ${layer} layer`);
}

// The splash shows before the app knows its palette. Both platforms take it from one setting.
function splashFaults(sources: string): string[] {
  const colours = readFileSync(join(sources, "main/res/values/colors.xml"), "utf8");
  return faultUnless(
    colours.includes('"splashscreen_background">#000000'),
    "the splash isn't black in light mode",
  );
}
