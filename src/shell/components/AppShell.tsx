import { useFonts } from "expo-font";
import { useCallback, type PropsWithChildren } from "react";
import { BackupFilesContext } from "@/backup/hooks/useBackupFiles";
import { seedOnce } from "@/ports/bundledPorts";
import { BillingContext } from "@/pro/hooks/useBilling";
import { useAttempt } from "@/storage/hooks/useAttempt";
import { StoreContext } from "@/storage/hooks/useStore";
import { openStore } from "@/storage/store";
import { FONTS } from "@/ui/fonts";
import { PageColumn } from "@/ui/PageColumn";
import type { Services } from "../services";
import { CannotOpenScreen } from "./CannotOpenScreen";
import { OpenedApp } from "./OpenedApp";

/** Everything around the routes. The splash screen stays up while this shows nothing. */
export function AppShell(props: PropsWithChildren<Services>) {
  const { openDatabase, files, billing, textScale, children } = props;
  const store = useAttempt(useCallback(() => openStore(openDatabase, seedOnce), [openDatabase]));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <PageColumn textScale={textScale}>
      {store.status === "failed" && <CannotOpenScreen {...store} />}
      {store.status === "ready" && (
        <StoreContext value={store.data}>
          <BillingContext value={billing}>
            <BackupFilesContext value={files}>
              <OpenedApp>{children}</OpenedApp>
            </BackupFilesContext>
          </BillingContext>
        </StoreContext>
      )}
    </PageColumn>
  );
}
