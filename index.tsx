import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { phoneFiles } from "@/backup/phoneFiles";
import { Ebbmark } from "@/Ebbmark";
import { openAppDatabase } from "@/storage/openAppDatabase";

void preventAutoHideAsync();

registerRootComponent(() => <Ebbmark openDatabase={openAppDatabase} files={phoneFiles} />);
