import type { PlainDate } from "@/core/time/plainDate";
import type { Extent } from "@/features/forecast/paging";
import { useActivePort } from "@/features/ports/activePort";
import { useSettings, useTideFormat } from "@/features/settings/hooks/useSettings";
import { useServices } from "@/services/services";
import { IconButton } from "@/ui/Button";
import { useDates, useNow } from "@/ui/Clock";
import { useAsk } from "@/ui/overlays/Questions";
import { showFailure } from "@/ui/overlays/Toasts";
import { sheetPage } from "../page/sheetPage";
import { sheetText, titleOf } from "../sheetText";
import { composeSheet, type TideSheet } from "../tideSheet";

/** A header's control for the active port's tides: a day is sent, a month printed, a week either. */
export function ShareButton({ extent, date }: { extent: Extent; date: PlainDate }) {
  const { sharing } = useServices();
  const { isPro } = useSettings();
  const port = useActivePort();
  const format = useTideFormat(port);
  const dates = useDates();
  const nowMs = useNow();
  const ask = useAsk();

  const send = (sheet: TideSheet) => sharing.sendText(titleOf(sheet), sheetText(sheet));
  const print = (sheet: TideSheet) => sharing.print(sheetPage(sheet));

  async function sendOrPrint(sheet: TideSheet) {
    const chosen = await ask({
      title: "Share or print",
      message: titleOf(sheet),
      answers: [
        { label: "Share as text", value: send },
        { label: "Print a table", value: print },
      ],
    });
    await chosen?.(sheet);
  }

  const { label, deliver } = {
    day: { label: "Share this day", deliver: send },
    week: { label: "Share or print", deliver: sendOrPrint },
    month: { label: "Print this month", deliver: print },
  }[extent];

  // Not through useAction, which would stay busy for good after a sheet that never reports back.
  async function share() {
    try {
      await deliver(composeSheet({ port, extent, date, nowMs, isPro, format, dates }));
    } catch (error) {
      showFailure(`Couldn't ${label.toLowerCase()}. Try again.`, error);
    }
  }

  return (
    <IconButton
      icon={extent === "month" ? "print" : "share"}
      label={label}
      size={26}
      onPress={share}
    />
  );
}
