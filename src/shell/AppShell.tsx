import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type PropsWithChildren } from "react";
import type { Connect, Sql } from "@/core/storage/connection";
import { openDatabase, type Database } from "@/core/storage/database";
import { ActivePortContext, replaceLostActivePort } from "@/features/ports/activePort";
import { seedOnce } from "@/features/ports/bundledPorts";
import { readActivePort } from "@/features/ports/portQueries";
import { useLaunchCheck } from "@/features/pro/hooks/usePurchase";
import { SettingsContext } from "@/features/settings/hooks/useSettings";
import { readSettings } from "@/features/settings/settingsRow";
import { ServicesContext, type Services } from "@/services/services";
import { useAttempt, useStored } from "@/services/useStored";
import { Clock } from "@/ui/Clock";
import { GLYPH_FONTS } from "@/ui/Glyph";
import { QuestionHost } from "@/ui/overlays/Questions";
import { Toasts } from "@/ui/overlays/Toasts";
import { Page } from "@/ui/Page";
import { FONTS } from "@/ui/Text";
import { Themed } from "@/ui/Themed";
import { CannotOpenScreen } from "./FailureScreens";

// Android mounts the app afresh when it recreates its activity, in the same JavaScript runtime.
// The connection and its write queue outlive that.
const opened = new WeakMap<Connect, Promise<Database>>();

function openOnce(connect: Connect): Promise<Database> {
  const opening = opened.get(connect) ?? openDatabase(connect, prepare);
  opened.set(connect, opening);
  opening.catch(() => opened.delete(connect));
  return opening;
}

async function prepare(sql: Sql) {
  await seedOnce(sql);
  await replaceLostActivePort(sql);
}

/** Everything around the routes. The splash screen stays up while this shows nothing. */
export function AppShell({ children, ...services }: PropsWithChildren<Services>) {
  const { connect, textScale } = services;
  const database = useAttempt(() => openOnce(connect));
  const [areFontsLoaded, fontError] = useFonts({ ...FONTS, ...GLYPH_FONTS });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <Page textScale={textScale}>
      {database.status === "failed" && <CannotOpenScreen {...database} />}
      {database.status === "ready" && (
        <ServicesContext value={{ ...services, database: database.data }}>
          <OpenedApp>{children}</OpenedApp>
        </ServicesContext>
      )}
    </Page>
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
