import { screen } from "@testing-library/react-native";
import { activatePort } from "@/features/ports/activePort";
import { addPort } from "@/features/ports/portActions";
import { renderApp, settle, tap } from "../../support/renderApp";
import { solarCove } from "../../support/samples";
import * as lazily from "@/features/stations/loadStation";

async function homeAt(fields, station?) {
  const { database, remount } = await renderApp("/", { settings: { isPro: true } });
  await activatePort(database, await addPort(database, { fields, station }));
  await remount();
}

test("Home needs no catalogue for a bundled port, and doesn't wait for it at any other", async () => {
  const catalogue = await lazily.loadCatalogue();
  const weymouth = catalogue.findStation("ticon/weymouth-wey-gbr-bodc");
  let arrive;
  jest
    .spyOn(lazily, "loadCatalogue")
    .mockImplementation(() => new Promise((resolve) => (arrive = resolve)));

  await renderApp("/");
  await tap(/^Sample data/);
  expect(screen.getByText("Typical error")).toBeVisible();
  expect(arrive).toBeUndefined();
  screen.unmount();

  await homeAt(weymouth, weymouth);
  expect(screen.getByTestId("current-height")).toBeVisible();
  expect(screen.getByLabelText("Station data. Not for navigation.")).toBeVisible();

  arrive(catalogue);
  await settle();
  expect(screen.getByLabelText("Weymouth gauge. Rough times. Not for navigation.")).toBeVisible();
});

test("a calibrated port has no line, unless nobody knows its zone", async () => {
  await homeAt(solarCove);
  expect(screen.queryByText(/Not for navigation/)).toBeNull();
  screen.unmount();

  await homeAt({ ...solarCove, timeZone: "Mars/Olympus" });
  expect(screen.getByLabelText("Unknown time zone. Not for navigation.")).toBeVisible();
});
