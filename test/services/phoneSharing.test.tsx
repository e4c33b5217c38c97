import nativePrint from "expo-print/build/ExponentPrint";
import { NativeModules } from "react-native";
import { phoneSharing } from "@/services/phoneSharing";

// The libraries' own JavaScript runs. Only the native dialogs are stood in for.
const printDialog = () => jest.spyOn(nativePrint, "print");
const nativeError = (code) => Object.assign(new Error(code), { code });

test("the share sheet gets the text, and a subject for mail", async () => {
  let offered;
  NativeModules.ShareModule = {
    share: async ({ title, message }) => void (offered = { subject: title, message }),
  };
  NativeModules.ActionSheetManager = {
    showShareActionSheetWithOptions({ subject, message }, _onFailure, onClosed) {
      offered = { subject, message };
      onClosed(false);
    },
  };

  await phoneSharing.sendText("Dover tides", "High 07:10");
  expect(offered).toEqual({ subject: "Dover tides", message: "High 07:10" });
});

test("the print dialog gets the page, at a size that the system's font size can't change", async () => {
  let printed;
  printDialog().mockImplementation(async (options) => void (printed = options));

  await phoneSharing.print("<p>Tides</p>");
  expect(printed).toEqual({ html: "<p>Tides</p>", textZoom: 100 });
});

test("closing the print dialog is no failure, but a failed job is", async () => {
  printDialog().mockRejectedValue(nativeError("ERR_PRINT_INCOMPLETE"));
  await expect(phoneSharing.print("<p>Tides</p>")).resolves.toBeUndefined();

  printDialog().mockRejectedValue(nativeError("ERR_PRINTING_JOB_FAILED"));
  await expect(phoneSharing.print("<p>Tides</p>")).rejects.toThrow("JOB_FAILED");
});
