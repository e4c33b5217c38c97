import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Platform } from "react-native";
import { Ebbmark } from "@/Ebbmark";
import { phoneServices } from "@/services/phoneServices";
import { connectInBrowser } from "./browserDatabase";
import { browserFiles } from "./browserFiles";
import { browserSharing } from "./browserSharing";
import { createFakeBilling } from "./fakeBilling";
import { watchLinkOptions } from "./linkOptions";

void preventAutoHideAsync();

const options = watchLinkOptions();
const billing = createFakeBilling(() => options.store);
const host =
  Platform.OS === "web"
    ? {
        connect: connectInBrowser,
        files: browserFiles,
        sharing: browserSharing,
        textScale: options.textScale,
      }
    : phoneServices;

registerRootComponent(() => <Ebbmark {...host} billing={billing} />);
