import type { PropsWithChildren } from "react";
import { ActivePortContext } from "@/ports/hooks/useActivePort";
import { readActivePort } from "@/ports/portQueries";
import { SettingsContext } from "@/preferences/hooks/useSettings";
import { readSettings } from "@/preferences/settingsRow";
import { useStored } from "@/storage/hooks/useStored";
import { Clock } from "@/time/components/Clock";
import { QuestionHost } from "@/ui/overlays/QuestionHost";
import { Toasts } from "@/ui/overlays/Toasts";
import { Themed } from "@/ui/Themed";
import { CannotOpenScreen } from "./CannotOpenScreen";
import { Launched } from "./Launched";

/** Gives every screen the settings, the active port, the clock and the overlays. */
export function OpenedApp({ children }: PropsWithChildren) {
  const settings = useStored(readSettings);
  const activePort = useStored(readActivePort);

  if (settings.status === "failed") return <CannotOpenScreen {...settings} />;
  if (activePort.status === "failed") return <CannotOpenScreen {...activePort} />;
  if (settings.status === "loading" || activePort.status === "loading") return null;

  return (
    <SettingsContext value={settings.data}>
      <ActivePortContext value={activePort.data}>
        <Themed appearance={settings.data.appearance}>
          <Clock>
            <QuestionHost>{children}</QuestionHost>
          </Clock>
          <Toasts />
          <Launched />
        </Themed>
      </ActivePortContext>
    </SettingsContext>
  );
}
