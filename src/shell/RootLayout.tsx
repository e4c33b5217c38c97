import { DefaultTheme, ThemeProvider } from "expo-router";
import { WelcomeScreen } from "@/features/disclaimer/components/WelcomeScreen";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { ScreenStack } from "@/ui/navigation";
import { AboveKeyboard } from "@/ui/Page";
import { usePalette } from "@/ui/Themed";

export function RootLayout() {
  const { disclaimerAcceptedAt } = useSettings();
  const { page } = usePalette();
  // The router's own ground shows between screens as they slide, and is otherwise white.
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: page, card: page },
  };

  if (disclaimerAcceptedAt === null) return <WelcomeScreen />;
  return (
    <ThemeProvider value={theme}>
      <AboveKeyboard>
        <ScreenStack />
      </AboveKeyboard>
    </ThemeProvider>
  );
}
