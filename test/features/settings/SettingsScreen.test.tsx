import { screen } from "@testing-library/react-native";
import { renderApp } from "../../support/renderApp";

test("Credits gives each source's authors and licence, and says that some constants are fitted", async () => {
  await renderApp("/settings/credits");

  expect(screen.getByText(/Hart-Davis.*SEANOE/)).toBeVisible();
  expect(screen.getByText(/fits its own for NOAA's subordinate stations/)).toBeVisible();
  expect(screen.getByText(/come from GeoNames/)).toBeVisible();
  expect(screen.getByText(/release 20\d\d[a-z] of the IANA/)).toBeVisible();
  expect(screen.getAllByText("CC BY 4.0")).toHaveLength(3);
});
