import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Ebbmark } from "@/Ebbmark";
import { phoneFiles } from "@/services/phoneFiles";
import { connectToFile } from "@/services/phoneServices";

void preventAutoHideAsync();

registerRootComponent(() => <Ebbmark connect={connectToFile} files={phoneFiles} />);
