import { screen } from "@testing-library/react-native";
import { addPort, PORTS_FULL } from "@/features/ports/portActions";
import { readActivePort } from "@/features/ports/portQueries";
import { MAX_PORTS } from "@/features/pro/limits";
import { renderApp, tap } from "../../support/renderApp";
import { solarCove } from "../../support/samples";

jest.mock("expo-haptics");

const MONTEREY = "/station?id=noaa/9413450";

test("a cancelled purchase saves nothing, and the next one finishes the job", async () => {
  const answers = ["cancelled", "purchased"];
  const billing = { isOwned: async () => false, purchasePro: async () => answers.shift() };
  const { database } = await renderApp(MONTEREY, { billing });
  expect(screen.queryByTestId("tide-chart")).toBeNull();

  await tap("Get these tides");
  await tap("Buy Pro");
  expect(screen.getByText("Get the tides at Monterey")).toBeVisible();
  expect(await database.read(readActivePort)).toMatchObject({ name: "San Francisco" });

  await tap("Buy Pro");
  expect(screen).toHavePathname("/");
  expect(await database.read(readActivePort)).toMatchObject({ name: "Monterey" });
});

test("a full list says so in place of the button", async () => {
  const { database, ports, remount } = await renderApp(MONTEREY, { settings: { isPro: true } });
  for (let count = ports.length; count < MAX_PORTS; count++) {
    await addPort(database, { fields: solarCove });
  }
  await remount();

  expect(screen.getByText(PORTS_FULL)).toBeVisible();
  expect(screen.queryByText("Use this port")).toBeNull();
});
