import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { BackupFiles, PickedFile, SaveOutcome } from "./services";

export const phoneFiles: BackupFiles = {
  save: Platform.OS === "android" ? saveInPickedFolder : saveThroughSheet,
  pick: pickFile,
};

async function saveInPickedFolder(fileName: string, json: string): Promise<SaveOutcome> {
  const folder = await unlessCancelled(Directory.pickDirectoryAsync());
  if (!folder) return "cancelled";

  // Always a new file: Android numbers a name that is taken, and overwriting may not truncate.
  const file = folder.createFile(fileName, "application/json");
  try {
    file.write(json);
  } catch (error) {
    // An empty or cut-off file would pass for a backup.
    if (file.exists) file.delete();
    throw error;
  }
  return "saved";
}

async function saveThroughSheet(fileName: string, json: string): Promise<SaveOutcome> {
  const file = new File(Paths.cache, fileName);
  try {
    file.write(json);
    await shareAsync(file.uri);
    return "handed-over";
  } finally {
    if (file.exists) file.delete();
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // Mail and cloud apps relabel JSON as they please, so the content is judged and not the type.
  const { result: file } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
  return file && { name: readableName(file), size: file.size, text: () => file.text() };
}

// Android gives a document's id for its name: "primary:backup.json", or only "msf:1042".
function readableName({ uri, name }: File): string {
  if (!uri.startsWith("content:")) return name;
  return /[^:]+\.\w+$/.exec(name)?.[0] ?? "Chosen file";
}

// What Expo's modules reject with when the user backs out of a picker or the print dialog.
const CANCEL_CODES = ["ERR_PICKER_CANCELLED", "ERR_PRINT_INCOMPLETE"];

/** The result of a system dialog, or null if the user backed out of it. */
export async function unlessCancelled<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (CANCEL_CODES.includes(Object(error).code)) return null;
    throw error;
  }
}
