import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { deviceBackupFiles } from "./device-backup-files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const BACKUP = { name: "backup.json", mimeType: "application/json", text: '{"name":"Café"}' };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

function selectDocument(text) {
  const copy = new File(Paths.cache, "picked.json");
  copy.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return copy;
}

function selectDirectory(name) {
  const directory = Paths.document.createDirectory(name);
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(directory);
  return directory;
}

function rejectDirectoryPicker(code) {
  jest
    .spyOn(Directory, "pickDirectoryAsync")
    .mockRejectedValue(Object.assign(new Error(code), { code }));
}

describe("pickFile", () => {
  it("asks for a copy of a file of any type", async () => {
    selectDocument("{}");
    await deviceBackupFiles.pickFile();
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: "*/*", copyToCacheDirectory: true });
  });

  it("gives the size and text of the copy", async () => {
    selectDocument("Café");
    const file = await deviceBackupFiles.pickFile();
    expect([file.byteCount, await file.readText()]).toEqual([5, "Café"]);
  });

  it("deletes the copy on request", async () => {
    const copy = selectDocument("{}");
    (await deviceBackupFiles.pickFile()).deleteCopy();
    expect(copy.exists).toBe(false);
  });

  it("resolves with null when cancelled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceBackupFiles.pickFile()).toBeNull();
  });
});

describe("shareFile", () => {
  it("keeps the copy for the receiving app", async () => {
    await deviceBackupFiles.shareFile(BACKUP);
    expect(await getSharedFile().text()).toBe(BACKUP.text);
  });

  it("deletes the copy of the previous export", async () => {
    await deviceBackupFiles.shareFile(BACKUP);
    const previousCopy = getSharedFile();
    await deviceBackupFiles.shareFile({ ...BACKUP, name: "later.json" });
    expect(previousCopy.exists).toBe(false);
  });

  it("leaves no copy after deleteSharedCopy", async () => {
    await deviceBackupFiles.shareFile(BACKUP);
    await deviceBackupFiles.deleteSharedCopy();
    expect(getSharedFile().exists).toBe(false);
  });
});

describe("saveFile", () => {
  if (Platform.OS === "ios") {
    it("is absent, because the share sheet has Save to Files", () => {
      expect(deviceBackupFiles.saveFile).toBeUndefined();
    });
    return;
  }

  it("writes to the picked directory", async () => {
    const directory = selectDirectory("backups");
    expect(await deviceBackupFiles.saveFile(BACKUP)).toBe(true);
    expect(await new File(directory, BACKUP.name).text()).toBe(BACKUP.text);
  });

  it("resolves with false when cancelled", async () => {
    rejectDirectoryPicker("ERR_PICKER_CANCELLED");
    expect(await deviceBackupFiles.saveFile(BACKUP)).toBe(false);
  });

  it("rejects when the picker fails", async () => {
    rejectDirectoryPicker("ERR_UNEXPECTED");
    await expect(deviceBackupFiles.saveFile(BACKUP)).rejects.toThrow("ERR_UNEXPECTED");
  });

  it("leaves no partial file when the write fails", async () => {
    const directory = selectDirectory("full");
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
      throw new Error("No space left on device");
    });
    await expect(deviceBackupFiles.saveFile(BACKUP)).rejects.toThrow("No space");
    expect(directory.list()).toEqual([]);
  });
});
