import { screen } from "@testing-library/react-native";
import { activatePort } from "@/features/ports/activePort";
import { fieldsOf } from "@/features/ports/port";
import { addPort, editPort } from "@/features/ports/portActions";
import { renderApp } from "../../support/renderApp";
import { solarCove } from "../../support/samples";

async function aboutSanFrancisco(changes) {
  const { database, ports, remount } = await renderApp("/about", { settings: { isPro: true } });
  const [port] = ports;
  await editPort(database, port.id, { fields: { ...fieldsOf(port), ...changes(port) } });
  await remount();
}

test("a port that has been moved says how far off its gauge is", async () => {
  await aboutSanFrancisco(({ lat }) => ({ lat: lat + 0.1 }));

  expect(screen.getByText(/11 km south of this port/)).toBeVisible();
  expect(screen.getByText("Published constants")).toBeVisible();
});

test("a new Z0 keeps the station's error, but not its datum", async () => {
  await aboutSanFrancisco(() => ({ z0: 2 }));

  expect(screen.getByText("Typical error")).toBeVisible();
  expect(screen.getByText("Heights are above your own datum")).toBeVisible();
});

test("changed constituents keep the credit, and claim no error", async () => {
  await aboutSanFrancisco(({ constituents }) => ({ constituents: constituents.slice(1) }));

  expect(screen.getByText("Calibrated by you")).toBeVisible();
  expect(screen.getByText("Data from NOAA")).toBeVisible();
  expect(screen.queryByText("Typical error")).toBeNull();
});

test("a typed-in port claims no gauge or credit, and owns up to a zone that nobody knows", async () => {
  const { database, remount } = await renderApp("/about", { settings: { isPro: true } });
  const fields = { ...solarCove, timeZone: "Mars/Olympus", tzOffsetMin: 60 };
  await activatePort(database, await addPort(database, { fields }));
  await remount();

  expect(screen.getByText("Your own constants")).toBeVisible();
  expect(screen.getByText(/knows Mars\/Olympus. Times are in UTC\+1 all year/)).toBeVisible();
  expect(screen.queryByText(/gauge|Data from|Typical error/)).toBeNull();
});
