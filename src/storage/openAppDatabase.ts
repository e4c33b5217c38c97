import { openDatabaseAsync } from "expo-sqlite";
import type { OpenDatabase } from "./connection";

export const openAppDatabase: OpenDatabase = () => openDatabaseAsync("ebbmark.sqlite");
