import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import plist from "@expo/plist";
import { IOSConfig } from "expo/config-plugins";
import { z } from "zod";
import { faultUnless, type Check } from "./check";
import { findFiles } from "./files";
import type { NativeProject } from "./nativeProject";

const BACKUP_SUBSCRIBER = "BackupExclusionSubscriber";
// It starts React Native, and passes each link on to the app delegate.
const SCENE_DELEGATE = "EXExpoAppSceneDelegate";
const SCENE_PROVIDER = "ExpoReactNativeFactoryProvider";
const FILE_SHARING_KEYS = [
  "UIFileSharingEnabled",
  "LSSupportsOpeningDocumentsInPlace",
  "UISupportsDocumentBrowser",
];

const privacyManifest = z.object({
  NSPrivacyTracking: z.boolean().default(false),
  NSPrivacyTrackingDomains: z.array(z.string()).default([]),
  NSPrivacyCollectedDataTypes: z.array(z.unknown()).default([]),
  NSPrivacyAccessedAPITypes: z
    .array(
      z.object({
        NSPrivacyAccessedAPIType: z.string(),
        NSPrivacyAccessedAPITypeReasons: z.array(z.string()),
      }),
    )
    .default([]),
});

export function checkIos({ folder, libraries, launchSubscribers }: NativeProject): Check[] {
  const sources = IOSConfig.Paths.getSourceRoot(folder);
  const info = readPlist(join(sources, "Info.plist"));
  const xcodeProject = readFileSync(IOSConfig.Paths.getPBXProjectPath(folder), "utf8");
  const appDelegate = readFileSync(IOSConfig.Paths.getAppDelegateFilePath(folder), "utf8");
  return [
    {
      promise: "iOS starts in a scene, as iOS 27 requires, and links reach it",
      faults: [
        ...faultUnless(
          JSON.stringify(info.UIApplicationSceneManifest ?? {}).includes(SCENE_DELEGATE),
          `no scene manifest names ${SCENE_DELEGATE}`,
        ),
        ...faultUnless(appDelegate.includes(SCENE_PROVIDER), `AppDelegate is no ${SCENE_PROVIDER}`),
      ],
    },
    {
      promise: "iOS keeps the database out of iCloud backup",
      faults: [
        ...faultUnless(
          launchSubscribers.includes(BACKUP_SUBSCRIBER),
          `${BACKUP_SUBSCRIBER} isn't linked`,
        ),
        ...faultUnless(
          appDelegate.includes("super.application(application, didFinishLaunching"),
          "AppDelegate doesn't pass the launch on to its subscribers",
        ),
      ],
    },
    {
      promise: "iOS doesn't share the Documents folder",
      faults: FILE_SHARING_KEYS.filter((key) => info[key]).map((key) => `Info.plist sets ${key}`),
    },
    {
      promise: "iOS asks for no permission",
      faults: Object.keys(info)
        .filter((key) => key.endsWith("UsageDescription"))
        .map((key) => `Info.plist sets ${key}`),
    },
    {
      promise: "iOS declares no tracking, no data and every library's API reasons",
      faults: privacyFaults(join(sources, "PrivacyInfo.xcprivacy"), libraries.ios),
    },
    {
      promise: "iOS keeps debug data out of the bytecode, as it is measured below",
      faults: faultUnless(xcodeProject.includes("SOURCEMAP_FILE"), "SOURCEMAP_FILE isn't set"),
    },
    {
      promise: "iOS supports tablets",
      faults: faultUnless(
        xcodeProject.includes('TARGETED_DEVICE_FAMILY = "1,2"'),
        "the target isn't for both iPhone and iPad",
      ),
    },
  ];
}

function privacyFaults(appManifestPath: string, libraries: string[]): string[] {
  if (!existsSync(appManifestPath)) return ["the app has no privacy manifest"];

  const app = readPrivacy(appManifestPath);
  const linked = libraries.flatMap((folder) => findFiles(folder, /\.xcprivacy$/)).map(readPrivacy);
  return [app, ...linked].flatMap(({ path, tracks, collectsData, reasons }) => [
    ...faultUnless(!tracks, `${path} declares tracking`),
    ...faultUnless(!collectsData, `${path} declares collected data`),
    ...reasons
      .filter((reason) => !app.reasons.includes(reason))
      .map((reason) => `app.json lacks ${reason}, from ${path}`),
  ]);
}

function readPrivacy(path: string) {
  const manifest = privacyManifest.parse(readPlist(path));
  return {
    path,
    tracks: manifest.NSPrivacyTracking || manifest.NSPrivacyTrackingDomains.length > 0,
    collectsData: manifest.NSPrivacyCollectedDataTypes.length > 0,
    reasons: manifest.NSPrivacyAccessedAPITypes.flatMap((api) =>
      api.NSPrivacyAccessedAPITypeReasons.map((code) => `${api.NSPrivacyAccessedAPIType} ${code}`),
    ),
  };
}

function readPlist(path: string): Record<string, unknown> {
  return plist.parse(readFileSync(path, "utf8"));
}
