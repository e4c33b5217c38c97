import { openDatabaseAsync } from "expo-sqlite";
import type { Connect } from "@/core/storage/connection";

export const connectToFile: Connect = () => openDatabaseAsync("ebbmark.sqlite");
