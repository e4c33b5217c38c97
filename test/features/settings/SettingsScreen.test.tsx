import { screen } from "@testing-library/react-native";
import { renderApp } from "../../support/renderApp";

test("Credits gives TICON-4's attribution, and names its stations", async () => {
  await renderApp("/settings/credits");

  expect(screen.getByText(/Hart-Davis.*CC BY 4\.0/)).toBeVisible();
  expect(screen.getByText("Tokyo · ticon/tokyo-ma15-jpn-jodc_jma")).toBeVisible();
});
