import { Directory, File, Paths } from "expo-file-system";
import nativeSharing from "expo-sharing/build/SharingNativeModule";
import { NativeModules, Platform } from "react-native";
import { phoneFiles } from "@/services/phoneFiles";
import nativeFiles from "../../node_modules/expo-file-system/src/ExpoFileSystem";

// The libraries' own JavaScript runs, on the in-memory disk that expo-file-system ships.
// Only the native dialogs are stood in for.
let hint;
NativeModules.ToastAndroid = { getConstants: () => ({}), show: (text) => (hint = text) };

const FILE_NAME = "ebbmark-backup-2027-01-18.json";
const JSON_TEXT = '{"version":1,"notes":[{"text":"Tromsø 🌊 مد"}]}';

const folder = new Directory(Paths.document, "Backups");
const namesIn = (directory) => directory.list().map((entry) => entry.name);
const nativeError = (code, message) => Object.assign(new Error(message), { code });

function fillDiskDuringWrite() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, "write").mockImplementation(function (text) {
    write.call(this, text.slice(0, 10));
    throw new Error("No space left on device");
  });
}

beforeEach(() => folder.create({ overwrite: true }));
afterEach(() => jest.restoreAllMocks());

if (Platform.OS === "android") {
  describe("saving into a picked folder", () => {
    const folderPicker = () => jest.spyOn(nativeFiles, "pickDirectoryAsync");
    beforeEach(() => folderPicker().mockResolvedValue({ uri: folder.uri }));

    test("starts at Documents, having said to choose or create a folder", async () => {
      let opened;
      folderPicker().mockImplementation(async (start) => {
        opened = { start: decodeURIComponent(start), hint };
        return { uri: folder.uri };
      });
      await phoneFiles.save(FILE_NAME, JSON_TEXT);

      expect(opened.start).toMatch(/^content:.*\/document\/primary:Documents$/);
      expect(opened.hint).toMatch(/^Choose or create a folder/);
    });

    test("writes a JSON file there and nowhere else", async () => {
      expect(await phoneFiles.save(FILE_NAME, JSON_TEXT)).toBe("saved");

      const saved = new File(folder, FILE_NAME);
      expect(await saved.text()).toBe(JSON_TEXT);
      expect(saved.type).toBe("application/json");
      expect(namesIn(Paths.cache)).toEqual([]);
    });

    test("writes nothing when the user cancels", async () => {
      folderPicker().mockRejectedValue(
        nativeError("ERR_PICKER_CANCELLED", "The file picker was cancelled by the user"),
      );

      expect(await phoneFiles.save(FILE_NAME, JSON_TEXT)).toBe("cancelled");
      expect(namesIn(folder)).toEqual([]);
    });

    test("doesn't take a failed picker for a cancel", async () => {
      folderPicker().mockRejectedValue(nativeError("ERR_UNEXPECTED", "No activity found"));

      await expect(phoneFiles.save(FILE_NAME, JSON_TEXT)).rejects.toThrow("No activity found");
    });

    test("a failed write rejects, and removes only its own cut-off file", async () => {
      await phoneFiles.save("earlier.json", JSON_TEXT);
      fillDiskDuringWrite();

      await expect(phoneFiles.save(FILE_NAME, JSON_TEXT)).rejects.toThrow("No space left");
      expect(namesIn(folder)).toEqual(["earlier.json"]);
    });
  });
} else {
  describe("saving through the sheet", () => {
    let offered;
    const sheet = () => jest.spyOn(nativeSharing, "shareAsync");
    beforeEach(() => {
      offered = [];
      sheet().mockImplementation(async (uri) => void offered.push(new File(uri)));
    });

    test("keeps the file after the sheet first reports back, until the next export", async () => {
      expect(await phoneFiles.save(FILE_NAME, JSON_TEXT)).toBe("handed-over");
      expect([offered[0].name, await offered[0].text()]).toEqual([FILE_NAME, JSON_TEXT]);

      await phoneFiles.save("later.json", JSON_TEXT);
      expect(offered.map(({ exists }) => exists)).toEqual([false, true]);
    });

    test("a sheet that can't open rejects", async () => {
      sheet().mockRejectedValue(new Error("No view controller"));

      await expect(phoneFiles.save(FILE_NAME, JSON_TEXT)).rejects.toThrow("No view controller");
    });

    test("a failed write rejects, and its cut-off file is never offered", async () => {
      fillDiskDuringWrite();

      await expect(phoneFiles.save(FILE_NAME, JSON_TEXT)).rejects.toThrow("No space left");
      expect(offered).toEqual([]);
    });
  });
}

describe("picking a file", () => {
  const filePicker = () => jest.spyOn(nativeFiles, "pickFileAsync");

  test("offers every type, and gives the name, the size in bytes and the text", async () => {
    const file = folder.createFile("backup.txt", "text/plain");
    file.write(JSON_TEXT);
    const picker = filePicker().mockResolvedValue({ uri: file.uri });

    const picked = await phoneFiles.pick();

    // Both platforms read a lone type as a list of one.
    expect([picker.mock.lastCall[0].mimeTypes].flat()).toEqual(["*/*"]);
    expect(picked.name).toBe("backup.txt");
    expect(picked.size).toBe(new TextEncoder().encode(JSON_TEXT).length);
    expect(await picked.text()).toBe(JSON_TEXT);
    expect(file.exists).toBe(true);
  });

  test.each([
    ["primary%3Abackup.json", "backup.json"],
    ["primary%3ADocuments%2Fbackup%20(1).json", "backup (1).json"],
    ["msf%3A1042", "Chosen file"],
  ])("names the Android document %s as %s", async (documentId, name) => {
    filePicker().mockResolvedValue({ uri: `content://documents/document/${documentId}` });

    expect((await phoneFiles.pick()).name).toBe(name);
  });

  test("gives null when the user cancels", async () => {
    const code = Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";
    filePicker().mockRejectedValue(nativeError(code, "Cancelled by the user"));

    expect(await phoneFiles.pick()).toBeNull();
  });

  test("doesn't take a failed pick for a cancel", async () => {
    filePicker().mockRejectedValue(nativeError("ERR_UNEXPECTED", "No permission grant found"));

    await expect(phoneFiles.pick()).rejects.toThrow("No permission grant found");
  });
});
