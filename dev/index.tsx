import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Platform } from "react-native";
import { phoneFiles } from "@/backup/phoneFiles";
import { Ebbmark } from "@/Ebbmark";
import { openAppDatabase } from "@/storage/openAppDatabase";
import { openBrowserDatabase } from "./browserDatabase";
import { browserFiles } from "./browserFiles";
import { createFakeBilling } from "./fakeBilling";
import { watchLinkOptions } from "./linkOptions";

void preventAutoHideAsync();

const options = watchLinkOptions();
const billing = createFakeBilling(() => options.store);
const host =
  Platform.OS === "web"
    ? { openDatabase: openBrowserDatabase, files: browserFiles, textScale: options.textScale }
    : { openDatabase: openAppDatabase, files: phoneFiles };

registerRootComponent(() => <Ebbmark {...host} billing={billing} />);
