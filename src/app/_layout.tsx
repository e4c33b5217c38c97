import { CrashScreen } from "@/shell/FailureScreens";

export { RootLayout as default } from "@/shell/RootLayout";

export const ErrorBoundary = CrashScreen;

// Home lies under any screen that a link opens, and a screen that fails leaves the others working.
export const unstable_settings = { anchor: "index", screenErrorBoundary: CrashScreen };
