import { cpSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { askAutolinking, runExpo } from "./expoTools";

export type NativeProject = {
  /** Holds the generated android/ and ios/. */
  folder: string;
  /** The folders of the libraries that each platform links, React Native among them. */
  libraries: { android: string[]; ios: string[] };
  /** The Swift classes that a release build calls at launch. */
  launchSubscribers: string[];
};

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules", "plugins"];

const expoModules = z.record(z.string(), z.object({ path: z.string() }));
const reactNativeModules = z.object({
  reactNativePath: z.string(),
  dependencies: z.record(z.string(), z.object({ root: z.string() })),
});
const appleModules = z.object({
  modules: z.array(
    z.object({ appDelegateSubscribers: z.array(z.string()), debugOnly: z.boolean() }),
  ),
});

/** Generates the native projects in `folder`, since prebuild rewrites the tree that it runs in. */
export function generateNativeProject(root: string, folder: string): NativeProject {
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(root, input), join(folder, input), { recursive: true });
  }
  symlinkSync(join(root, "node_modules"), join(folder, "node_modules"), "junction");
  runExpo(folder, ["prebuild", "--no-install"]);

  const { modules } = appleModules.parse(askAutolinking(folder, "resolve", "apple"));
  return {
    folder,
    libraries: { android: linkedLibraries(folder, "android"), ios: linkedLibraries(folder, "ios") },
    launchSubscribers: modules
      .filter((module) => !module.debugOnly)
      .flatMap((module) => module.appDelegateSubscribers),
  };
}

function linkedLibraries(folder: string, platform: "android" | "ios"): string[] {
  const expoPlatform = platform === "ios" ? "apple" : platform;
  const modules = expoModules.parse(askAutolinking(folder, "search", expoPlatform));
  const { reactNativePath, dependencies } = reactNativeModules.parse(
    askAutolinking(folder, "react-native-config", platform),
  );
  return [
    ...new Set([
      reactNativePath,
      ...Object.values(modules).map(({ path }) => path),
      ...Object.values(dependencies).map(({ root }) => root),
    ]),
  ];
}
