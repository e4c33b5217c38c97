import { screen } from "@testing-library/react-native";
import { renderApp, tap } from "../../support/renderApp";

test("a share sheet that never reports back leaves the button working, and a failure is told", async () => {
  const sheets = [() => new Promise(() => {}), () => Promise.reject(new Error("No activity"))];
  await renderApp("/forecast/2027-01-18", { sharing: { sendText: () => sheets.shift()() } });

  await tap("Share this day");
  await tap("Share this day");

  expect(screen.getByText("Couldn't share this day. Try again.")).toBeOnTheScreen();
});
