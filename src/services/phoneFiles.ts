import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, ToastAndroid } from "react-native";
import type { BackupFiles, PickedFile, SaveOutcome } from "./services";

export const phoneFiles: BackupFiles = {
  save: Platform.OS === "android" ? saveInPickedFolder : saveThroughSheet,
  pick: pickFile,
};

// From Android 11, the picker refuses Downloads and the storage root, where it would start.
const DOCUMENTS = "content://com.android.externalstorage.documents/document/primary%3ADocuments";

async function saveInPickedFolder(fileName: string, json: string): Promise<SaveOutcome> {
  // The system's toast, because the picker would cover the app's own.
  ToastAndroid.show("Choose or create a folder for the backup", ToastAndroid.LONG);
  const folder = await unlessCancelled(Directory.pickDirectoryAsync(DOCUMENTS));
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

// The sheet can report back while it is still open, so each export sweeps up after the last.
async function saveThroughSheet(fileName: string, json: string): Promise<SaveOutcome> {
  const folder = new Directory(Paths.cache, "Export");
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, fileName);
  file.write(json);
  await shareAsync(file.uri);
  return "handed-over";
}

async function pickFile(): Promise<PickedFile | null> {
  // Any type, because mail and cloud apps relabel JSON as they please. This form of the call is
  // deprecated, but the one that takes options reports every failure as a cancel.
  const [file] = [await unlessCancelled(File.pickFileAsync(undefined, "*/*"))].flat();
  return file ? { name: readableName(file), size: file.size, text: () => file.text() } : null;
}

// Android gives a document's id for its name: "primary:backup.json", or only "msf:1042".
function readableName({ uri, name }: File): string {
  if (!uri.startsWith("content:")) return name;
  return /[^:]+\.\w+$/.exec(name)?.[0] ?? "Chosen file";
}

// From Android's pickers, iOS's picker, and iOS's print dialog.
const CANCEL_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED", "ERR_PRINT_INCOMPLETE"];

/** The result of a system dialog, or null if the user backed out of it. */
export async function unlessCancelled<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (CANCEL_CODES.includes(Object(error).code)) return null;
    throw error;
  }
}
