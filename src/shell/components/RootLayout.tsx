import { DefaultTheme, ThemeProvider } from "expo-router";
import { useMemo } from "react";
import { WelcomeScreen } from "@/disclaimer/components/WelcomeScreen";
import { useSettings } from "@/preferences/hooks/useSettings";
import { usePalette } from "@/ui/hooks/usePalette";
import { ScreenStack } from "@/ui/ScreenStack";

export function RootLayout() {
  const { disclaimerAcceptedAt } = useSettings();
  const { page } = usePalette();
  // The router's own ground shows between screens as they slide, and is otherwise white.
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page, card: page } }),
    [page],
  );

  if (disclaimerAcceptedAt === null) return <WelcomeScreen />;
  return (
    <ThemeProvider value={theme}>
      <ScreenStack />
    </ThemeProvider>
  );
}
