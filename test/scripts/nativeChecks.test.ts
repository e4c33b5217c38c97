import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { checkAndroid } from "../../scripts/release-check/androidChecks";
import { checkIos } from "../../scripts/release-check/iosChecks";
import { generateNativeProject } from "../../scripts/release-check/nativeProject";

const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const DEBUG_MANIFEST = "android/app/src/debugOptimized/AndroidManifest.xml";
const RULES = "android/app/src/main/res/xml/data_extraction_rules.xml";
const COLOURS = "android/app/src/main/res/values/colors.xml";
const APP_DELEGATE = "ios/Ebbmark/AppDelegate.swift";
const INFO = "ios/Ebbmark/Info.plist";
const PRIVACY = "ios/Ebbmark/PrivacyInfo.xcprivacy";
const XCODE_PROJECT = "ios/Ebbmark.xcodeproj/project.pbxproj";

let scratch;
let project;

beforeAll(() => {
  scratch = mkdtempSync(join(tmpdir(), "ebbmark-test-"));
  project = generateNativeProject(join(__dirname, "../.."), join(scratch, "native"));
});
afterAll(() => rmSync(scratch, { recursive: true }));

async function faultsIn(checked) {
  return [...(await checkAndroid(checked)), ...checkIos(checked)].flatMap((check) => check.faults);
}

function copyWithEdit(file, pattern, replacement) {
  const folder = mkdtempSync(join(scratch, "copy-"));
  for (const platform of ["android", "ios"]) {
    cpSync(join(project.folder, platform), join(folder, platform), { recursive: true });
  }
  const path = join(folder, file);
  writeFileSync(path, readFileSync(path, "utf8").replace(pattern, replacement));
  return { ...project, folder };
}

test("the projects generated from app.json, plugins/ and modules/ keep every promise", async () => {
  expect(await faultsIn(project)).toEqual([]);
});

test.each([
  [/VIBRATE comes from .*expo-haptics/, MANIFEST, /.*VIBRATE.*/, ""],
  [/CAMERA comes from/, MANIFEST, "<queries>", '<uses-permission android:name="CAMERA"/>$&'],
  [/debugOptimized lacks INTERNET/, DEBUG_MANIFEST, /.*INTERNET.*/, ""],
  [/allowBackup/, MANIFEST, 'allowBackup="false"', 'allowBackup="true"'],
  [/no dataExtractionRules/, MANIFEST, /android:dataExtractionRules=".*?"/, ""],
  [/cloud-backup/, RULES, /.*domain="file".*/, ""],
  [/device-transfer/, RULES, /<device-transfer>.*<\/device-transfer>/s, ""],
  [/splash isn't black/, COLOURS, /#000000/g, "#F3F7FA"],
  [/no scene manifest/, INFO, "UIApplicationSceneManifest", "Unused"],
  [/is no ExpoReactNativeFactoryProvider/, APP_DELEGATE, ", ExpoReactNativeFactoryProvider", ""],
  [/pass the launch on/, APP_DELEGATE, /super.*didFinishLaunching.*/, "true"],
  [/UIFileSharingEnabled/, INFO, "<dict>", "$&<key>UIFileSharingEnabled</key><true/>"],
  [/NSCamera/, INFO, "<dict>", "$&<key>NSCameraUsageDescription</key><string>Photos</string>"],
  [/declares tracking/, PRIVACY, "<false/>", "<true/>"],
  [
    /declares collected data/,
    PRIVACY,
    /(DataTypes<\/key>\s*)<array\/>/,
    "$1<array><dict/></array>",
  ],
  [/lacks \w+DiskSpace E174.1, from .*expo-file-system/, PRIVACY, /.*E174.*/, ""],
  [/SOURCEMAP_FILE/, XCODE_PROJECT, /.*SOURCEMAP_FILE.*/g, ""],
  [/iPad/, XCODE_PROJECT, /"1,2"/g, '"1"'],
])("reports %s", async (fault, file, pattern, replacement) => {
  const faults = await faultsIn(copyWithEdit(file, pattern, replacement));
  expect(faults).toEqual([expect.stringMatching(fault)]);
});

test("reports a backup module that isn't linked", async () => {
  const faults = await faultsIn({ ...project, launchSubscribers: [] });
  expect(faults).toEqual(["BackupExclusionSubscriber isn't linked"]);
});
