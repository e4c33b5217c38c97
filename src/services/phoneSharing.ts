import { printAsync, type FilePrintOptions } from "expo-print";
import { Share } from "react-native";
import { unlessCancelled } from "./phoneFiles";
import type { Sharing } from "./services";

// The dialog is slow to open, and the library fails a second request that comes meanwhile.
let printing: Promise<unknown> | undefined;

export const phoneSharing: Sharing = {
  async sendText(subject, message) {
    // Android takes a mail's subject from `title`. With no anchor, an iPad centres the sheet.
    await Share.share({ title: subject, message }, { subject });
  },

  async print(html) {
    // Android would enlarge the page's text by the system's font size, on to a second sheet.
    const page: FilePrintOptions = { html, textZoom: 100 };
    printing ??= unlessCancelled(printAsync(page)).finally(() => (printing = undefined));
    await printing;
  },
};
