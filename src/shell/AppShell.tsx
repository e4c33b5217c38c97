import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type PropsWithChildren } from "react";
import { openDatabase } from "@/core/storage/database";
import { ActivePortContext } from "@/features/ports/activePort";
import { seedOnce } from "@/features/ports/bundledPorts";
import { readActivePort } from "@/features/ports/portQueries";
import { useLaunchCheck } from "@/features/pro/hooks/usePurchase";
import { SettingsContext } from "@/features/settings/hooks/useSettings";
import { readSettings } from "@/features/settings/settingsRow";
import { ServicesContext, type Services } from "@/services/services";
import { useAttempt, useStored } from "@/services/useStored";
import { Clock } from "@/ui/Clock";
import { QuestionHost } from "@/ui/overlays/Questions";
import { Toasts } from "@/ui/overlays/Toasts";
import { PageColumn } from "@/ui/Page";
import { FONTS } from "@/ui/Text";
import { Themed } from "@/ui/Themed";
import { CannotOpenScreen } from "./FailureScreens";

/** Everything around the routes. The splash screen stays up while this shows nothing. */
export function AppShell({ children, ...services }: PropsWithChildren<Services>) {
  const { connect, textScale } = services;
  const database = useAttempt(() => openDatabase(connect, seedOnce));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <PageColumn textScale={textScale}>
      {database.status === "failed" && <CannotOpenScreen {...database} />}
      {database.status === "ready" && (
        <ServicesContext value={{ ...services, database: database.data }}>
          <OpenedApp>{children}</OpenedApp>
        </ServicesContext>
      )}
    </PageColumn>
  );
}

/** Gives every screen the settings, the active port, the clock and the overlays. */
function OpenedApp({ children }: PropsWithChildren) {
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
          <FirstScreenTasks />
        </Themed>
      </ActivePortContext>
    </SettingsContext>
  );
}

/** What happens once, when the first screen is ready. */
function FirstScreenTasks() {
  useEffect(() => hideSplash(), []);
  useLaunchCheck();
  return null;
}
