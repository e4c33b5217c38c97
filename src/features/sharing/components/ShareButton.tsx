import type { PlainDate } from "@/core/time/plainDate";
import { useActivePort } from "@/features/ports/activePort";
import { useSettings, useTideFormat } from "@/features/settings/hooks/useSettings";
import { useServices } from "@/services/services";
import { IconButton } from "@/ui/Button";
import { useToday } from "@/ui/Clock";
import { showFailure } from "@/ui/overlays/Toasts";
import { sheetText, titleOf } from "../sheetText";
import { composeSheet, type Extent } from "../tideSheet";

/** A header's control that sends the active port's tides, starting on `date`. */
export function ShareButton({ extent, date }: { extent: Extent; date: PlainDate }) {
  const { sharing } = useServices();
  const { isPro } = useSettings();
  const port = useActivePort();
  const today = useToday(port);
  const format = useTideFormat(port);

  async function share() {
    const sheet = composeSheet({ port, extent, date, today, isPro, format });
    await sharing.sendText(titleOf(sheet), sheetText(sheet));
  }

  return (
    <IconButton
      icon="share"
      label="Share"
      size={26}
      onPress={() => share().catch((error) => showFailure("Couldn't share these tides", error))}
    />
  );
}
