import { openDatabaseAsync } from "expo-sqlite";
import type { Connect } from "@/core/storage/connection";
import { phoneFiles } from "./phoneFiles";
import { phoneSharing } from "./phoneSharing";
import type { Services } from "./services";

// On Android, opens of one name otherwise share a connection, which dies with the first of them.
export const connectToFile: Connect = () =>
  openDatabaseAsync("ebbmark.sqlite", { useNewConnection: true });

export const phoneServices: Services = {
  connect: connectToFile,
  files: phoneFiles,
  sharing: phoneSharing,
};
