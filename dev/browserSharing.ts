import type { Sharing } from "@/services/services";

/** A new tab that shows what would be sent or printed, in place of the phone's dialogs. */
export const browserSharing: Sharing = {
  sendText: async (_subject, text) => openInTab(text, "text/plain"),
  print: async (html) => openInTab(html, "text/html"),
};

function openInTab(content: string, type: string) {
  window.open(URL.createObjectURL(new Blob([content], { type: `${type};charset=utf-8` })));
}
