import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Ebbmark } from "@/Ebbmark";
import { phoneServices } from "@/services/phoneServices";

void preventAutoHideAsync();

registerRootComponent(() => <Ebbmark {...phoneServices} />);
