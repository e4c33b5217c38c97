import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppShell } from "@/shell/AppShell";
import { install } from "./database";
import { forgetModals } from "./NativeModal";

/** Monday 18 January 2027, 10:42 in San Francisco. */
const NOW = "2027-01-18T18:42:00.000Z";

/** The real routes on real SQLite, past the disclaimer. */
export async function renderApp(initialUrl, { settings = {}, routes = {}, ...services } = {}) {
  forgetModals();
  jest.useRealTimers();
  const installed = await install({ disclaimerAcceptedAt: NOW, ...settings });
  jest.useFakeTimers({ now: new Date(NOW) });

  const wrapper = ({ children }) => (
    <AppShell connect={installed.sqlite.open} files={{}} {...services}>
      {children}
    </AppShell>
  );
  async function mount() {
    renderRouter({ appDir: "./src/app", overrides: routes }, { initialUrl, wrapper });
    await settle();
  }
  await mount();

  /** As when Android recreates its activity. */
  async function remount() {
    screen.unmount();
    await mount();
  }
  return { ...installed, remount };
}

/** Lets reads, writes and the renders that follow them finish. */
export async function settle() {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(20));
}

export async function tap(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}
