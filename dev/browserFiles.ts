import type { BackupFiles } from "@/services/services";

/** A download and a file input, in place of the phone's pickers. */
export const browserFiles: BackupFiles = {
  async save(fileName, json) {
    const link = document.createElement("a");
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
    link.click();
    URL.revokeObjectURL(link.href);
    return "saved";
  },

  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.onchange = () => resolve(input.files?.[0] ?? null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
