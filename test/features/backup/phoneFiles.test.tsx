import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { phoneFiles } from "@/services/phoneFiles";

// Files go to the in-memory disk that expo-file-system ships. Only system dialogs are stood in for.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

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
    const folderPicker = () => jest.spyOn(Directory, "pickDirectoryAsync");
    beforeEach(() => folderPicker().mockResolvedValue(folder));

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
    beforeEach(() => shareAsync.mockReset());

    test("keeps the file while the sheet is open, and no copy afterwards", async () => {
      let offered;
      shareAsync.mockImplementation(async (uri) => {
        await new Promise((resolve) => setTimeout(resolve));
        const file = new File(uri);
        offered = { name: file.name, text: await file.text() };
      });

      expect(await phoneFiles.save(FILE_NAME, JSON_TEXT)).toBe("handed-over");
      expect(offered).toEqual({ name: FILE_NAME, text: JSON_TEXT });
      expect(namesIn(Paths.cache)).toEqual([]);
    });

    test("a sheet that can't open rejects, and leaves no copy", async () => {
      shareAsync.mockRejectedValue(new Error("No view controller"));

      await expect(phoneFiles.save(FILE_NAME, JSON_TEXT)).rejects.toThrow("No view controller");
      expect(namesIn(Paths.cache)).toEqual([]);
    });

    test("a failed write rejects before the sheet opens, and leaves no copy", async () => {
      fillDiskDuringWrite();

      await expect(phoneFiles.save(FILE_NAME, JSON_TEXT)).rejects.toThrow("No space left");
      expect(shareAsync).not.toHaveBeenCalled();
      expect(namesIn(Paths.cache)).toEqual([]);
    });
  });
}

describe("picking a file", () => {
  const filePicker = () => jest.spyOn(File, "pickFileAsync");

  test("offers every type, and gives the name, the size in bytes and the text", async () => {
    const file = folder.createFile("backup.txt", "text/plain");
    file.write(JSON_TEXT);
    const picker = filePicker().mockResolvedValue({ canceled: false, result: file });

    const picked = await phoneFiles.pick();

    expect(picker).toHaveBeenCalledWith({ mimeTypes: ["*/*"] });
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
    const result = new File(`content://documents/document/${documentId}`);
    filePicker().mockResolvedValue({ canceled: false, result });

    expect((await phoneFiles.pick()).name).toBe(name);
  });

  test("gives null when the user cancels", async () => {
    filePicker().mockResolvedValue({ canceled: true, result: null });

    expect(await phoneFiles.pick()).toBeNull();
  });
});
